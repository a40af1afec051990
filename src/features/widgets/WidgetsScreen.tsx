import { selectDisplay } from '@/core/snapshot';
import { Card, Footnote, ListCard, SectionHeading } from '@/design/Card';
import { LayoutGridIcon, LockIcon } from '@/design/icons';
import { Cell, Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { useDiary, useFormatter, useNow, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { buildSnapshot } from '@/presenters/snapshot';
import { PlusGate } from '../plus/PlusGate';
import { MedicationNamesRow } from '../settings/settingRows';
import { MediumWidget, SmallWidget } from './HomeScreenWidgets';
import { LockScreenWidgets } from './LockScreenWidgets';

const text = strings.widgets;

export function WidgetsScreen() {
  const { platform } = useRuntime().services.device;
  const now = useNow();
  const snapshot = buildSnapshot(useDiary(), now, useFormatter());
  const display = selectDisplay(snapshot, now);
  const isIphone = platform === 'ios';
  const homeScreenProps = {
    display,
    showsNames: isIphone || snapshot.showsNames,
    hasTimer: isIphone,
  };

  return (
    <PlusGate feature="widgets">
      <Screen title={text.title} exit="back">
        <SectionHeading title={text.preview} />
        <MediumWidget {...homeScreenProps} />
        <Row wrap gap="md">
          <SmallWidget {...homeScreenProps} />
          <Cell minWidth={120}>
            <Footnote>{text.previewNote}</Footnote>
          </Cell>
        </Row>
        {isIphone && <LockScreenWidgets display={display} showsNames={snapshot.showsNames} />}
        <ListCard>
          <MedicationNamesRow />
        </ListCard>
        <Card title={text.howToAdd}>
          <ListRow
            compact
            icon={LayoutGridIcon}
            title={text.homeScreen}
            subtitle={text.homeScreenSteps[platform]}
          />
          <ListRow
            compact
            icon={LockIcon}
            title={text.lockScreen}
            subtitle={text.lockScreenSteps[platform]}
          />
        </Card>
      </Screen>
    </PlusGate>
  );
}
