import { DAYS_PER_WEEK, isLocalDate, isTimeOfDay, type LocalDate } from '../calendar';
import { findCatalogProduct } from '../catalog';
import { isWithinLimits } from '../decimal';
import { isAcceptedDose } from '../dose';
import { INTERVAL_DAYS_LIMITS } from '../limits';
import { LEAD_TIMES, type LeadTime, type Medication, type Schedule, type Settings } from '../model';
import { getRestartDates } from '../schedule/dueDates';
import { getMedicationShots } from '../shots';
import { canActivateMedication, canUseFeature } from '../tiers';
import { PlusRequiredError, type Command, type CommandContext } from './command';
import {
  assertFeature,
  assertValid,
  normalizeName,
  requireRecord,
  requireWritableMedication,
} from './guards';
import { findEditedRecord, updateRecords, upsertRecord } from './records';
import { getAddedOrigin, getEditedOrigin } from './scheduleOrigin';
import { buildShotRemoval } from './shots';

export type MedicationInput = Schedule &
  Pick<Medication, 'name' | 'catalogId' | 'route' | 'dose' | 'leadTimes'>;

/** Sets `intervalDays` and `weekday` to the values that `frequency` implies. */
export function normalizeSchedule({
  frequency,
  intervalDays,
  weekday,
  timeOfDay,
  startDate,
}: Schedule): Schedule {
  return {
    frequency,
    intervalDays: { weekly: DAYS_PER_WEEK, daily: 1, everyNDays: intervalDays }[frequency],
    weekday: frequency === 'weekly' ? weekday : null,
    timeOfDay,
    startDate,
  };
}

function normalizeInput(input: MedicationInput): MedicationInput {
  const schedule = normalizeSchedule(input);
  const { catalogId, route, dose } = input;
  assertValid(
    catalogId === null || findCatalogProduct(catalogId) !== undefined,
    'catalogId',
    catalogId,
  );
  assertValid(isAcceptedDose(dose), 'dose', dose);
  assertValid(
    isWithinLimits(schedule.intervalDays, INTERVAL_DAYS_LIMITS),
    'intervalDays',
    schedule.intervalDays,
  );
  assertValid(
    schedule.frequency !== 'weekly' || schedule.weekday !== null,
    'weekday',
    schedule.weekday,
  );
  assertValid(isTimeOfDay(schedule.timeOfDay), 'timeOfDay', schedule.timeOfDay);
  assertValid(isLocalDate(schedule.startDate), 'startDate', schedule.startDate);
  const leadTimes = LEAD_TIMES.filter((leadTime) => input.leadTimes.includes(leadTime));
  return { ...schedule, name: normalizeName(input.name), catalogId, route, dose, leadTimes };
}

function assertCanActivate(
  context: CommandContext,
  catalogId: string | null,
  replacedId?: string,
): void {
  if (catalogId === null) assertFeature(context, 'customMedications');
  if (!canActivateMedication(context.diary, context.now, replacedId))
    throw new PlusRequiredError('multipleMedications');
}

/** Without Plus, a newly active medication must be the writable one. */
function getFreeSlotSettings(
  { diary, now }: CommandContext,
  id: string,
): Partial<Settings> | undefined {
  return canUseFeature('multipleMedications', diary.settings, now)
    ? undefined
    : { freeMedicationId: id };
}

export function findArchivedProduct(
  medications: readonly Medication[],
  catalogId: string | null,
): Medication | undefined {
  if (catalogId === null) return undefined;
  return medications.findLast(
    (medication) => !medication.active && medication.catalogId === catalogId,
  );
}

/**
 * An archived product is resumed with its shots, so that a dose already taken is not due again.
 * With `replacedId` this is "Switch medication", which archives that one in the same write.
 */
export function addMedication(input: MedicationInput, replacedId?: string): Command {
  return (context) => {
    const replaced = findEditedRecord(context.diary.medications, replacedId);
    assertCanActivate(context, input.catalogId, replacedId);
    const fields = normalizeInput(input);
    const resumed = findArchivedProduct(context.diary.medications, fields.catalogId);
    const medication: Medication = {
      ...fields,
      id: resumed?.id ?? context.createId(),
      active: true,
      ...getAddedOrigin(resumed, fields, context.now),
      createdAt: resumed?.createdAt ?? context.now,
    };
    const archived = updateRecords(replaced ? [replaced] : [], { active: false });
    return {
      medications: {
        added: [...archived.added, medication],
        removed: resumed ? [...archived.removed, resumed] : archived.removed,
      },
      settings: getFreeSlotSettings(context, medication.id),
    };
  };
}

/** `restartDate` is required if the weekday or frequency changes. See `getRestartDates`. */
export function updateMedication(
  id: string,
  input: MedicationInput,
  restartDate?: LocalDate,
): Command {
  return (context) => {
    const medication = requireWritableMedication(context, id);
    const fields = normalizeInput({ ...input, catalogId: medication.catalogId });
    const origin = getEditedOrigin(medication, fields, context.now, restartDate);
    return { medications: upsertRecord(medication, { ...medication, ...fields, ...origin }) };
  };
}

export function toggleLeadTime(leadTimes: readonly LeadTime[], toggled: LeadTime): LeadTime[] {
  return LEAD_TIMES.filter((leadTime) =>
    leadTime === toggled ? !leadTimes.includes(leadTime) : leadTimes.includes(leadTime),
  );
}

export function toggleReminder(id: string, leadTime: LeadTime): Command {
  return (context) => {
    const medication = requireWritableMedication(context, id);
    const leadTimes = toggleLeadTime(medication.leadTimes, leadTime);
    return { medications: updateRecords([medication], { leadTimes }) };
  };
}

export function archiveMedication(id: string): Command {
  return ({ diary }) => {
    const medication = requireRecord(diary.medications, id);
    return { medications: upsertRecord(medication, { ...medication, active: false }) };
  };
}

/** Restarts the schedule from now, so the archived period has no missed doses. */
export function resumeMedication(id: string): Command {
  return (context) => {
    const medication = requireRecord(context.diary.medications, id);
    if (medication.active) return {};
    assertCanActivate(context, medication.catalogId);
    const [firstDueDate] = getRestartDates(
      medication,
      getMedicationShots(context.diary.shots, id),
      context.now,
    );
    return {
      medications: updateRecords([medication], {
        active: true,
        firstDueDate,
        rescheduledAt: context.now,
      }),
      settings: getFreeSlotSettings(context, id),
    };
  };
}

export function deleteMedicationWithShots(id: string): Command {
  return ({ diary }) => ({
    medications: { removed: [requireRecord(diary.medications, id)] },
    ...buildShotRemoval(diary, getMedicationShots(diary.shots, id)),
  });
}

export function chooseFreeMedication(id: string): Command {
  return ({ diary }) => {
    const medication = requireRecord(diary.medications, id);
    assertValid(medication.active && medication.catalogId !== null, 'freeMedicationId', id);
    return { settings: { freeMedicationId: id } };
  };
}
