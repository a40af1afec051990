import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { requireRecord } from '@/core/commands/guards';
import type { Medication, Shot } from '@/core/model';
import { getActiveStatuses } from '@/core/schedule/status';
import { getReadOnlyReason } from '@/core/tiers';
import { Card } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { Text } from '@/design/Text';
import { ReadOnlyBanner } from '../medications/ReadOnlyBanner';
import { useReadOnlyReason } from '../medications/useReadOnlyReason';
import { RecordRoute } from '../shared/RecordRoute';
import { RedirectHome } from '../shared/RedirectHome';
import { useInitialState } from '../shared/useInitialState';
import { ShotForm } from './ShotForm';
import { SkipForm } from './SkipForm';
import { useShotEntry } from './useShotEntry';

export function ShotScreen() {
  const { id, medicationId } = useLocalSearchParams<{ id?: string; medicationId?: string }>();
  return (
    // A widget's link can change the parameters while the screen is open.
    <RecordRoute key={`${id}/${medicationId}`} collection="shots">
      {(shot) => <ShotRoute shot={shot} medicationId={medicationId} />}
    </RecordRoute>
  );
}

function ShotRoute({
  shot,
  medicationId,
}: {
  shot: Shot | undefined;
  medicationId: string | undefined;
}) {
  const { diary, now } = useInitialState();
  if (shot)
    return (
      <WritableGate medication={requireRecord(diary.medications, shot.medicationId)} shot={shot} />
    );

  // A link to a deleted medication must not open the form for a different one.
  const medication = getActiveStatuses(diary, now)
    .map((status) => status.medication)
    .find((candidate) =>
      medicationId === undefined
        ? !getReadOnlyReason(diary, candidate, now)
        : candidate.id === medicationId,
    );
  return medication ? <WritableGate medication={medication} shot={undefined} /> : <RedirectHome />;
}

function WritableGate({ medication, shot }: { medication: Medication; shot: Shot | undefined }) {
  const describeShot = useShotEntry();
  const isWritable = useReadOnlyReason(medication) === null;
  // An open form stays if Plus ends, so that typed text is not lost.
  const [wasWritable] = useState(isWritable);
  if (isWritable || wasWritable) {
    return shot?.status === 'skipped' ? (
      <SkipForm skip={shot} />
    ) : (
      <ShotForm initialMedication={medication} shot={shot} />
    );
  }

  return (
    <Screen title={medication.name} exit="close">
      {shot && (
        <Card>
          <ListRow compact {...describeShot(shot).content} note={undefined} />
          {shot.note !== '' && <Text>{shot.note}</Text>}
        </Card>
      )}
      <ReadOnlyBanner medication={medication} />
    </Screen>
  );
}
