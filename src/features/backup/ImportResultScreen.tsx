import { router } from 'expo-router';
import { useState } from 'react';
import { findDuplicateMedications } from '@/core/backup/duplicateMedications';
import type { ImportSummary } from '@/core/backup/importSummary';
import { Button } from '@/design/Button';
import { Card, Divider, ListCard, SectionHeading } from '@/design/Card';
import { Cell, Column, Row } from '@/design/layout';
import { Screen } from '@/design/Screen';
import { Text } from '@/design/Text';
import { useAnnouncement } from '@/design/useAnnouncement';
import { useDiaryField } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { HealthSyncRow } from '../settings/settingRows';
import { CollectionRow } from './CollectionRow';
import { DuplicateMedicationCard } from './DuplicateMedicationCard';
import { ImportNotices } from './ImportNotices';

const text = strings.backup.import;
const COUNT_KEYS = ['added', 'updated', 'unchanged'] as const;

export function ImportResultScreen({ summary }: { summary: ImportSummary }) {
  const { onboardingCompleted } = useDiaryField('device');
  const [keptGroupCount, setKeptGroupCount] = useState(0);
  const duplicates = findDuplicateMedications(useDiaryField('medications'))[keptGroupCount];
  useAnnouncement(`${text.doneTitle}. ${text.counts(summary.total)}`);

  const doneButton = (
    <Button
      label={strings.common.done}
      onPress={() => router.dismissTo(onboardingCompleted ? '/' : '/onboarding')}
    />
  );
  return (
    <Screen title={text.doneTitle} footer={!duplicates && doneButton}>
      {duplicates && (
        <DuplicateMedicationCard
          medications={duplicates}
          onKeepAll={() => setKeptGroupCount(keptGroupCount + 1)}
        />
      )}
      <ImportNotices summary={summary} />
      <CountsCard summary={summary} />
      <ReminderBanner />
      {summary.needsHealthSync && (
        <>
          <SectionHeading title={text.healthSyncHeading} />
          <ListCard>
            <HealthSyncRow />
          </ListCard>
        </>
      )}
    </Screen>
  );
}

function CountsCard({ summary: { total, collections } }: { summary: ImportSummary }) {
  return (
    <Card>
      <Row wrap>
        {COUNT_KEYS.map((key) => (
          <Cell key={key} minWidth={76}>
            <Column gap="xs" accessible>
              <Text variant="figure">{total[key]} </Text>
              <Text variant="caption">{text.countLabels[key]}</Text>
            </Column>
          </Cell>
        ))}
      </Row>
      {collections.length > 0 && <Divider />}
      {collections.map((counts) => (
        <CollectionRow key={counts.name} name={counts.name} detail={text.counts(counts)} />
      ))}
    </Card>
  );
}
