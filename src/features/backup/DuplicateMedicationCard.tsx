import { Fragment } from 'react';
import { archiveDuplicates } from '@/core/backup/duplicateMedications';
import { toLocalDate } from '@/core/calendar';
import type { Medication } from '@/core/model';
import { findLastTakenShot, getMedicationShots } from '@/core/shots';
import { Badge } from '@/design/Badge';
import { Button } from '@/design/Button';
import { Card, Divider } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { ROUTE_ICONS } from '../shared/routeIcons';
import { useActions } from '../shared/useActions';
import { describeRegimen } from './describeRegimen';

const text = strings.backup.import;

interface DuplicateMedicationCardProps {
  /** Active medications of one listed product. */
  readonly medications: readonly Medication[];
  readonly onKeepAll: () => void;
}

export function DuplicateMedicationCard({ medications, onKeepAll }: DuplicateMedicationCardProps) {
  const { runCommand } = useActions();
  const shots = useDiaryField('shots');
  const formatter = useFormatter();
  const today = useToday();

  function describeHistory({ id, createdAt }: Medication): string {
    const lastShot = findLastTakenShot(getMedicationShots(shots, id));
    return text.duplicateDetail(
      formatter.formatDate(toLocalDate(createdAt), today),
      lastShot && formatter.formatDate(toLocalDate(lastShot.takenAt), today),
    );
  }

  return (
    <Card title={text.duplicateTitle(medications[0]?.name ?? '')}>
      <Text color="secondaryText">{text.duplicateMessage}</Text>
      {medications.map((medication) => (
        <Fragment key={medication.id}>
          <ListRow
            compact
            icon={ROUTE_ICONS[medication.route]}
            title={describeRegimen(medication, formatter)}
            subtitle={describeHistory(medication)}
            trailing={<Badge label={text.keep} />}
            onPress={() =>
              runCommand({
                command: archiveDuplicates(medication.id),
                confirmation: text.duplicateArchived,
              })
            }
          />
          <Divider />
        </Fragment>
      ))}
      <Button
        compact
        variant="plain"
        label={text.keepAll(medications.length)}
        onPress={onKeepAll}
      />
    </Card>
  );
}
