import { router } from 'expo-router';
import type { Medication } from '@/core/model';
import { getDueAt } from '@/core/schedule/dueDates';
import { getActiveStatuses, type MedicationStatus } from '@/core/schedule/status';
import { getMedicationShots, isTaken } from '@/core/shots';
import { Button } from '@/design/Button';
import { Card, ListCard, SectionHeading } from '@/design/Card';
import { PlusIcon, RepeatIcon } from '@/design/icons';
import { Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { Text } from '@/design/Text';
import { useDiary, useFormatter, useNow, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { ROUTE_ICONS } from '../shared/routeIcons';
import { MedicationBadges } from './MedicationBadges';
import { NoMedicationState } from './NoMedicationState';
import { openMedication, openSwitchMedication } from './openMedication';
import { ReadOnlyBanner } from './ReadOnlyBanner';

const text = strings.medications;

export function MedicationsScreen() {
  const diary = useDiary();
  const statuses = getActiveStatuses(diary, useNow());
  const onlyMedication = statuses.length === 1 ? statuses[0]?.medication : undefined;
  const archived = diary.medications.filter(({ active }) => !active);
  const describeArchived = ({ id, route }: Medication) =>
    strings.totals.count(route, getMedicationShots(diary.shots, id).filter(isTaken).length);

  return (
    <Screen title={strings.shell.tabs.medications}>
      {statuses.map((status) => (
        <MedicationCard key={status.medication.id} {...status} />
      ))}
      {statuses.length === 0 ? (
        <NoMedicationState />
      ) : (
        <Button
          icon={PlusIcon}
          label={text.add}
          onPress={() => router.navigate('/medication/new')}
        />
      )}
      {onlyMedication && (
        <Button
          variant="tinted"
          icon={RepeatIcon}
          label={text.switch}
          onPress={() => openSwitchMedication(onlyMedication.id)}
        />
      )}
      {archived.length > 0 && (
        <>
          <SectionHeading title={text.archived} />
          <ListCard>
            {archived.map((medication) => (
              <ListRow
                key={medication.id}
                icon={ROUTE_ICONS[medication.route]}
                title={medication.name}
                subtitle={describeArchived(medication)}
                onPress={() => openMedication(medication.id)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

function MedicationCard({ medication, status }: MedicationStatus) {
  const formatter = useFormatter();
  const today = useToday();
  const dueAt = status.phase === 'due' ? status.dueAt : getDueAt(medication, status.upcomingDate);
  return (
    <Card>
      <ListRow
        compact
        icon={ROUTE_ICONS[medication.route]}
        title={medication.name}
        subtitle={formatter.formatSchedule(medication)}
        onPress={() => openMedication(medication.id)}
      />
      <Row wrap>
        <MedicationBadges medication={medication} />
        <Text variant="caption">
          {strings.snapshot.next(formatter.formatRelativeDateTime(dueAt, today))}
        </Text>
      </Row>
      <ReadOnlyBanner medication={medication} />
    </Card>
  );
}
