import { isLocalDate, toLocalDate, type Instant, type LocalDate } from '../calendar';
import type { DiaryChange } from '../change';
import { isAcceptedDose, type Dose } from '../dose';
import type { Diary, InjectionSite, Settings, Shot, ShotSource } from '../model';
import { isScheduledDate } from '../schedule/dueDates';
import {
  findSettlingShot,
  getMedicationShots,
  getSettlingShots,
  isDoseTaken,
  isTaken,
} from '../shots';
import { DEFAULT_SITE } from '../sites';
import { canUseFeature, findFreeMedication } from '../tiers';
import { CommandError, type Command, type CommandContext } from './command';
import {
  assertFeature,
  assertNotFuture,
  assertValid,
  normalizeNote,
  requireRecord,
  requireWritableMedication,
} from './guards';
import { updateRecords, upsertRecord } from './records';

export interface ShotInput {
  /** The taken shot to edit. Absent for a new shot. */
  readonly id?: string;
  readonly medicationId: string;
  readonly takenAt: Instant;
  readonly countsFor: LocalDate | null;
  readonly dose: Dose;
  readonly site: InjectionSite | null;
  readonly note: string;
  /** Also makes `dose` the medication's scheduled dose. */
  readonly updatesScheduledDose?: boolean;
}

/** Without Plus, deleting or backdating the last shot must not make its medication read-only. */
function pinFreeMedication({ diary, now }: CommandContext): Partial<Settings> | undefined {
  if (canUseFeature('multipleMedications', diary.settings, now)) return undefined;
  const freeMedicationId = findFreeMedication(diary)?.id ?? null;
  return freeMedicationId === diary.settings.freeMedicationId ? undefined : { freeMedicationId };
}

export function saveShot(input: ShotInput, source: ShotSource = 'phone'): Command {
  return (context) => {
    const { takenAt, countsFor, dose } = input;
    const medication = requireWritableMedication(context, input.medicationId);
    const shots = getMedicationShots(context.diary.shots, medication.id);
    const existing =
      input.id === undefined ? undefined : requireRecord(shots.filter(isTaken), input.id);

    if (takenAt !== existing?.takenAt) assertNotFuture('takenAt', takenAt, context.now);
    assertValid(isAcceptedDose(dose), 'dose', dose);
    assertValid(countsFor === null || isLocalDate(countsFor), 'countsFor', countsFor);
    const settlesNewDose = countsFor !== null && countsFor !== existing?.countsFor;
    if (settlesNewDose && isDoseTaken(shots, countsFor)) {
      throw new CommandError('doseAlreadyTaken', `another shot has countsFor ${countsFor}`);
    }

    const site = medication.route === 'oral' ? (existing?.site ?? null) : input.site;
    if (site !== null && site !== DEFAULT_SITE && site !== existing?.site)
      assertFeature(context, 'injectionSites');

    const { added, removed } = upsertRecord<Shot>(existing, {
      id: existing?.id ?? context.createId(),
      medicationId: medication.id,
      takenAt,
      takenOn: takenAt === existing?.takenAt ? existing.takenOn : toLocalDate(takenAt),
      countsFor,
      dose,
      status: 'taken',
      site,
      note: normalizeNote(input.note),
      source: existing?.source ?? source,
    });
    const replacedSkips = settlesNewDose ? getSettlingShots(shots, countsFor) : [];
    return {
      shots: { added, removed: [...removed, ...replacedSkips] },
      medications: input.updatesScheduledDose
        ? upsertRecord(medication, { ...medication, dose })
        : undefined,
      settings: existing && takenAt < existing.takenAt ? pinFreeMedication(context) : undefined,
    };
  };
}

/** Changes nothing if the dose is already settled or no longer on the schedule. */
export function skipDose(
  medicationId: string,
  doseDate: LocalDate,
  source: ShotSource = 'phone',
): Command {
  return (context) => {
    const medication = requireWritableMedication(context, medicationId);
    const shots = getMedicationShots(context.diary.shots, medicationId);
    if (findSettlingShot(shots, doseDate) || !isScheduledDate(medication, shots, doseDate))
      return {};

    const skip: Shot = {
      id: context.createId(),
      medicationId,
      takenAt: context.now,
      takenOn: toLocalDate(context.now),
      countsFor: doseDate,
      dose: medication.dose,
      status: 'skipped',
      site: null,
      note: '',
      source,
    };
    return { shots: { added: [skip] } };
  };
}

export function updateShotNote(id: string, note: string): Command {
  return (context) => {
    const shot = requireRecord(context.diary.shots, id);
    requireWritableMedication(context, shot.medicationId);
    return { shots: upsertRecord(shot, { ...shot, note: normalizeNote(note) }) };
  };
}

export function deleteShot(id: string): Command {
  return (context) => {
    const shot = requireRecord(context.diary.shots, id);
    requireWritableMedication(context, shot.medicationId);
    return { ...buildShotRemoval(context.diary, [shot]), settings: pinFreeMedication(context) };
  };
}

/** Removes `shots` and clears the links to them. The linked entries stay. */
export function buildShotRemoval(diary: Diary, shots: readonly Shot[]): DiaryChange {
  const shotIds = new Set<string | null>(shots.map((shot) => shot.id));
  const isLinked = (entry: { shotId: string | null }) => shotIds.has(entry.shotId);
  return {
    shots: { removed: shots },
    sideEffects: updateRecords(diary.sideEffects.filter(isLinked), { shotId: null }),
    metricEntries: updateRecords(diary.metricEntries.filter(isLinked), { shotId: null }),
  };
}
