import { selectDisplay } from '@/core/snapshot';
import { Card } from '@/design/Card';
import { Chip, ChipRow } from '@/design/Chips';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { useNow } from '@/diary/hooks';
import {
  MediumWidget,
  SmallWidget,
  WidgetCountdown,
  WidgetSummary,
} from '@/features/widgets/HomeScreenWidgets';
import { LockScreenWidgets } from '@/features/widgets/LockScreenWidgets';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AndroidWidgetPreview } from './AndroidWidgetPreview';
import { OpenUriContext } from './AndroidWidgetView';
import { openAppUrl, useDevApp, usePhoneState } from './panelParts';

const LARGE_WIDGET_ROW_COUNT = 4;

export function WidgetsSection() {
  const { phone } = useDevApp();
  const { scheme } = useTheme();
  const now = useNow();
  const snapshot = usePhoneState('widgetSnapshot');
  const display = selectDisplay(snapshot, now);
  const iphoneProps = { display, showsNames: true, onOpenUrl: openAppUrl };

  return (
    <OpenUriContext value={openAppUrl}>
      <Text variant="caption">
        These draw the last published snapshot at the panel’s clock. The iPhone ones are likenesses
        of the SwiftUI widgets; the Android ones are the real components.
      </Text>
      <Row wrap gap="lg" align="flex-start">
        <Specimen label="iPhone small (likeness)" width={168}>
          <SmallWidget {...iphoneProps} />
        </Specimen>
        <Specimen label="iPhone medium (likeness)" width={358}>
          <MediumWidget {...iphoneProps} />
        </Specimen>
        <Specimen label="iPhone lock screen (likeness)" width={250}>
          <LockScreenWidgets display={display} showsNames={snapshot?.showsNames ?? false} />
        </Specimen>
        <Specimen label="Android small">
          <AndroidWidgetPreview snapshot={snapshot} now={now} size="small" colorScheme={scheme} />
        </Specimen>
        <Specimen label="Android medium">
          <AndroidWidgetPreview snapshot={snapshot} now={now} size="medium" colorScheme={scheme} />
        </Specimen>
        <Specimen label="iPhone large (likeness)" width={358}>
          <Card style={styles.large}>
            {display.kind === 'countdowns' ? (
              display.countdowns
                .slice(0, LARGE_WIDGET_ROW_COUNT)
                .map((countdown) => (
                  <WidgetCountdown
                    key={countdown.medication.id}
                    {...iphoneProps}
                    countdown={countdown}
                    ringSize={96}
                  />
                ))
            ) : (
              <WidgetSummary {...iphoneProps} />
            )}
          </Card>
        </Specimen>
      </Row>
      <ChipRow role="group" label="Snapshot">
        <Chip
          label="Remove the snapshot"
          onPress={() => phone.setState({ widgetSnapshot: null })}
        />
      </ChipRow>
    </OpenUriContext>
  );
}

export function Specimen({
  label,
  width,
  children,
}: {
  label: string;
  width?: number;
  children: ReactNode;
}) {
  return (
    <Column gap="xs" role="figure" aria-label={label} style={[styles.specimen, { width }]}>
      <Text variant="caption" color="text">
        {label}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ specimen: { maxWidth: '100%' }, large: { minHeight: 358 } });
