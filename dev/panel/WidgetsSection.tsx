import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { HOME_URL } from '@/core/links';
import { selectDisplay, type SnapshotDisplay } from '@/core/snapshot';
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
import { AndroidWidgetPreview } from './AndroidWidgetPreview';
import { OpenUriContext } from './AndroidWidgetView';
import { openAppUrl, useDevApp, usePhoneState } from './panelParts';

const LARGE_WIDGET_ROW_COUNT = 4;

function getWidgetUrl(display: SnapshotDisplay): string {
  if (display.kind === 'countdowns') return display.countdowns[0].medication.logUrl;
  return display.kind === 'notice' ? display.notice.url : HOME_URL;
}

function WidgetLink({ url, children }: { url: string; children: ReactNode }) {
  return (
    <Pressable role="link" onPress={() => openAppUrl(url)} style={styles.link}>
      {children}
    </Pressable>
  );
}

export function WidgetsSection() {
  const { phone } = useDevApp();
  const { scheme } = useTheme();
  const now = useNow();
  const snapshot = usePhoneState('widgetSnapshot');
  const display = selectDisplay(snapshot, now);
  const iphoneProps = { display, showsNames: true };
  const url = getWidgetUrl(display);

  return (
    <OpenUriContext value={openAppUrl}>
      <Text variant="caption">
        These draw the last published snapshot at the panel’s clock. The iPhone ones are likenesses
        of the SwiftUI widgets; the Android ones are the real components.
      </Text>
      <Row wrap gap="lg" align="flex-start">
        <Specimen label="iPhone small (likeness)" width={168}>
          <WidgetLink url={url}>
            <SmallWidget {...iphoneProps} />
          </WidgetLink>
        </Specimen>
        <Specimen label="iPhone medium (likeness)" width={358}>
          <WidgetLink url={url}>
            <MediumWidget {...iphoneProps} />
          </WidgetLink>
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
              display.countdowns.slice(0, LARGE_WIDGET_ROW_COUNT).map((countdown) => (
                <WidgetLink key={countdown.medication.id} url={countdown.medication.logUrl}>
                  <WidgetCountdown {...iphoneProps} countdown={countdown} ringSize={96} />
                </WidgetLink>
              ))
            ) : (
              <WidgetLink url={url}>
                <WidgetSummary {...iphoneProps} />
              </WidgetLink>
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

const styles = StyleSheet.create({
  link: { flexGrow: 1 },
  specimen: { maxWidth: '100%' },
  large: { minHeight: 358 },
});
