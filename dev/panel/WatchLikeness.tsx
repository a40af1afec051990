import { Fragment, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Snapshot, SnapshotDisplay } from '@/core/snapshot';
import type { WatchAction } from '@/core/watchAction';
import { Cell, Row } from '@/design/layout';
import { getRingColors, Ring } from '@/design/Ring';
import { darkColors, spacing } from '@/design/tokens';
import { describeRing } from '@/features/widgets/widgetContent';
import { strings } from '@/i18n/strings';
import { useDevApp, usePhoneState } from './panelParts';
import { WatchShotForm, WatchSideEffectForm, WatchWeightForm } from './WatchForms';
import { WatchButton, WatchText } from './watchParts';

interface WatchLikenessProps {
  readonly snapshot: Snapshot | null;
  readonly display: SnapshotDisplay;
}

/** Reads the real snapshot and sends the real messages. Only the drawing differs from the SwiftUI app. */
export function WatchLikeness(props: WatchLikenessProps) {
  const waitingCount = usePhoneState('watchOutbox').length;
  const rejectedCount = props.snapshot?.watch.rejectedActionCount ?? 0;
  return (
    <ScrollView style={styles.watch} contentContainerStyle={styles.content}>
      {waitingCount > 0 && (
        <WatchText variant="smallLabel" color="notice">
          {waitingCount} waiting for iPhone
        </WatchText>
      )}
      {rejectedCount > 0 && (
        <WatchText variant="smallLabel" color="notice">
          {rejectedCount} not added. See iPhone.
        </WatchText>
      )}
      <WatchContent {...props} />
    </ScrollView>
  );
}

function WatchContent({ snapshot, display }: WatchLikenessProps) {
  const { watch } = useDevApp().standIns;
  const [form, setForm] = useState<ReactNode>(null);
  if (!snapshot || display.kind === 'noData')
    return <WatchText variant="heading">{strings.snapshot.noData.headline}</WatchText>;
  if (display.kind === 'notice') return <WatchText>{display.notice.watchMessage}</WatchText>;
  if (form)
    return (
      <>
        {form}
        <WatchButton label="Cancel" onPress={() => setForm(null)} />
      </>
    );

  function sendAction(action: WatchAction) {
    watch.sendAction(action);
    setForm(null);
  }

  const formProps = { data: snapshot.watch, onSend: sendAction };
  return (
    <>
      {display.countdowns.map(({ medication, entry }) => (
        <Fragment key={medication.id}>
          <Row>
            <Ring
              size={70}
              {...describeRing(entry)}
              colors={getRingColors(darkColors, entry.phase === 'notLogged' ? 'notice' : 'accent')}
            />
            <Cell>
              <WatchText variant="label">{medication.name}</WatchText>
              <WatchText variant="caption" color="secondaryText">
                {entry.detail}
              </WatchText>
              <WatchText variant="caption" color="secondaryText">
                {medication.lastLine}
              </WatchText>
            </Cell>
          </Row>
          <WatchButton
            isPrimary
            label={medication.logLabel}
            onPress={() => setForm(<WatchShotForm {...formProps} medication={medication} />)}
          />
        </Fragment>
      ))}
      <WatchButton
        label={strings.weight.log}
        onPress={() => setForm(<WatchWeightForm {...formProps} />)}
      />
      <WatchButton
        label={strings.sideEffects.log}
        onPress={() => setForm(<WatchSideEffectForm {...formProps} />)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  watch: { height: 280, borderRadius: 44, backgroundColor: '#000000' },
  content: { gap: spacing.sm, padding: spacing.lg },
});
