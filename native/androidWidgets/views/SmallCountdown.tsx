'use no memo';

import { FlexWidget } from 'react-native-android-widget';
import { buildCountdownLabel, type CountdownProps } from './countdown';
import { Card, Header, Line, MedicationLine } from './parts';

const ROUTE_ICONS = { injection: 'syringe', oral: 'pill' } as const;

export function SmallCountdown(props: CountdownProps) {
  const { layout, medication, entry, showsName, asOfLine } = props;
  const isMissed = entry.phase === 'notLogged';
  return (
    <Card
      layout={layout}
      url={medication.logUrl}
      accessibilityLabel={buildCountdownLabel(props)}
      style={{ justifyContent: 'space-between' }}
    >
      <FlexWidget>
        <Header
          layout={layout}
          icon={isMissed ? 'clock' : ROUTE_ICONS[medication.route]}
          color={isMissed ? 'notice' : 'accent'}
          title={entry.title}
        />
        {showsName && <MedicationLine layout={layout} medication={medication} />}
      </FlexWidget>
      <FlexWidget>
        <Line layout={layout} variant="headline" text={entry.headline} />
        <Line layout={layout} variant="label" text={entry.dueDateTime} />
      </FlexWidget>
      <FlexWidget>
        <Line layout={layout} variant="caption" text={entry.footer} />
        <Line layout={layout} variant="footnote" text={asOfLine} />
      </FlexWidget>
    </Card>
  );
}
