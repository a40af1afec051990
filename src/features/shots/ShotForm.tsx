import { requireRecord } from '@/core/commands/guards';
import { formatDoseAmount } from '@/core/dose';
import type { Medication, Shot } from '@/core/model';
import { getMedicationShots } from '@/core/shots';
import { getReadOnlyReason } from '@/core/tiers';
import { Card, Divider } from '@/design/Card';
import { ChipGroup } from '@/design/Chips';
import { DeferredMount } from '@/design/DeferredMount';
import { FieldError, TextField } from '@/design/fields';
import { Cell, Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { useCurrentMinute, useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { DateTimeField } from '../shared/dateFields';
import { FormScreen } from '../shared/FormScreen';
import { NoteField } from '../shared/NoteField';
import { ROUTE_ICONS } from '../shared/routeIcons';
import { useField } from '../shared/useField';
import { useInitialState } from '../shared/useInitialState';
import { SiteCard } from '../sites/SiteCard';
import { ShotOutcomeRow } from './ShotOutcomeRow';
import { useShotEntry } from './useShotEntry';
import { useShotForm } from './useShotForm';

const text = strings.shots;

export function ShotForm({
  initialMedication,
  shot,
}: {
  initialMedication: Medication;
  shot: Shot | undefined;
}) {
  const { diary, now: openedAt } = useInitialState();
  const now = Math.max(openedAt, useCurrentMinute());
  const formatter = useFormatter();
  const describeShot = useShotEntry();
  const form = useShotForm(initialMedication, shot);
  const medicationId = useField(form, 'medicationId');
  const dose = useField(form, 'dose');
  const takenAt = useField(form, 'takenAt');
  const attribution = useField(form, 'attribution');
  const site = useField(form, 'site');
  const note = useField(form, 'note');

  const getMedication = (id: string) => requireRecord(diary.medications, id);
  const medication = getMedication(medicationId.value);
  const { route } = medication;
  const writableIds = diary.medications
    .filter((other) => other.active && !getReadOnlyReason(diary, other, now))
    .map(({ id }) => id);

  function changeMedication(id: string) {
    if (id === medication.id) return;
    medicationId.onChange(id);
    dose.onChange(formatDoseAmount(getMedication(id).dose, formatter.locale.decimalSeparator));
    attribution.onChange('automatic');
  }

  function changeTakenAt(instant: number) {
    takenAt.onChange(instant);
    attribution.onChange('automatic');
  }

  return (
    <FormScreen
      title={shot ? text.editTitle[route] : strings.terms.logShot[route]}
      form={form}
      deleteRequest={shot && describeShot(shot).deleteRequest}
    >
      {!shot && writableIds.length > 1 && (
        <ChipGroup
          label={text.medication}
          options={writableIds}
          getLabel={(id) => getMedication(id).name}
          value={medication.id}
          onChange={changeMedication}
        />
      )}
      <Card>
        <ListRow
          compact
          icon={ROUTE_ICONS[route]}
          title={medication.name}
          subtitle={formatter.formatSchedule(medication)}
        />
        <Row wrap align="flex-start">
          <Cell minWidth={116}>
            <TextField
              {...dose}
              isErrorHidden
              label={text.dose}
              unit={(shot ?? medication).dose.unit}
              inputMode="decimal"
            />
          </Cell>
          <Cell minWidth={170}>
            <DateTimeField {...takenAt} onChange={changeTakenAt} />
          </Cell>
        </Row>
        <FieldError message={dose.error} />
        <Divider />
        <ShotOutcomeRow
          medication={medication}
          shots={getMedicationShots(diary.shots, medication.id)}
          draft={{ existing: shot, takenAt: takenAt.value ?? now, attribution: attribution.value }}
          onChange={attribution.onChange}
        />
      </Card>
      <DeferredMount>
        {route === 'injection' && (
          <SiteCard
            {...site}
            otherShots={
              shot ? diary.shots.filter((other) => other.takenAt < shot.takenAt) : diary.shots
            }
            savedSite={shot?.site}
          />
        )}
        <NoteField {...note} />
      </DeferredMount>
    </FormScreen>
  );
}
