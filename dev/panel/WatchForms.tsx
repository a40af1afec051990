import { useState } from 'react';
import { formatScaledInteger } from '@/core/decimal';
import { SEVERITIES, type InjectionSite, type SideEffectType } from '@/core/model';
import type { SnapshotMedication, SnapshotOption, SnapshotWatchData } from '@/core/snapshot';
import { WATCH_ACTION_VERSION, type WatchAction } from '@/core/watchAction';
import { Row } from '@/design/layout';
import { joinDetails } from '@/i18n/text';
import { useDevApp } from './panelParts';
import { WatchButton, WatchText } from './watchParts';

interface WatchFormProps {
  readonly data: SnapshotWatchData;
  readonly onSend: (action: WatchAction) => void;
}

function useEnvelope() {
  const { createId, clock } = useDevApp().runtime.services;
  return () =>
    ({ version: WATCH_ACTION_VERSION, id: createId(), performedAt: clock.getNow() }) as const;
}

export function WatchShotForm({
  medication,
  data,
  onSend,
}: WatchFormProps & { medication: SnapshotMedication }) {
  const createEnvelope = useEnvelope();
  const { id: medicationId, doseAmount, doseUnit, route } = medication;
  const sendShot = (site: InjectionSite | null) =>
    onSend({ ...createEnvelope(), kind: 'shot', medicationId, doseAmount, doseUnit, site });
  return (
    <>
      <WatchText variant="heading">{joinDetails(medication.name, medication.doseText)}</WatchText>
      {route === 'oral' ? (
        <WatchButton isPrimary label="Save" onPress={() => sendShot(null)} />
      ) : (
        data.sites.map(({ key, label }) => (
          <WatchButton
            key={key}
            label={label}
            isPrimary={key === data.suggestedSite}
            onPress={() => sendShot(key as InjectionSite)}
          />
        ))
      )}
    </>
  );
}

export function WatchWeightForm({ data, onSend }: WatchFormProps) {
  const createEnvelope = useEnvelope();
  const { weightUnit, decimalSeparator } = data;
  const [weightTenths, setWeightTenths] = useState(data.initialWeightTenths);
  return (
    <>
      <WatchText variant="figure" align="center">
        {formatScaledInteger(weightTenths, 1, { decimalSeparator, minFractionDigits: 1 })}{' '}
        {weightUnit}
      </WatchText>
      <Row>
        <WatchButton
          label="Crown −"
          onPress={() => setWeightTenths(Math.max(data.minWeightTenths, weightTenths - 1))}
        />
        <WatchButton
          label="Crown +"
          onPress={() => setWeightTenths(Math.min(data.maxWeightTenths, weightTenths + 1))}
        />
      </Row>
      <WatchButton
        isPrimary
        label="Save"
        onPress={() => onSend({ ...createEnvelope(), kind: 'weight', weightTenths, weightUnit })}
      />
    </>
  );
}

export function WatchSideEffectForm({ data, onSend }: WatchFormProps) {
  const createEnvelope = useEnvelope();
  const [type, setType] = useState<SnapshotOption>();
  if (!type)
    return data.sideEffectTypes.map((option) => (
      <WatchButton key={option.key} label={option.label} onPress={() => setType(option)} />
    ));
  return (
    <>
      <WatchText variant="heading">{type.label}</WatchText>
      {SEVERITIES.map((severity) => (
        <WatchButton
          key={severity}
          label={`${severity} of 5`}
          onPress={() =>
            onSend({
              ...createEnvelope(),
              kind: 'sideEffect',
              sideEffectType: type.key as SideEffectType,
              severity,
            })
          }
        />
      ))}
    </>
  );
}
