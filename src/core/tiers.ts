import { HOUR_MS, type Instant } from './calendar';
import type { Diary, Medication, Settings } from './model';

export const PLUS_FEATURES = [
  'multipleMedications',
  'widgets',
  'watch',
  'injectionSites',
  'customMedications',
  'customMetrics',
  'pdfExport',
  'maintenanceMode',
] as const;

/** `PLUS_FEATURES` is the one table of what is paid. Commands and screens both ask `canUseFeature`. */
export type PlusFeature = (typeof PLUS_FEATURES)[number];

/** A closed or offline app learns of a renewal only after `plusExpiresAt`. */
const RENEWAL_LEEWAY_MS = 3 * 24 * HOUR_MS;

/** When Plus ends unless the store reports otherwise, or null if no expiry is known. */
export function getPlusEnd({ plusActive, plusExpiresAt, plusRenews }: Settings): Instant | null {
  if (plusExpiresAt === null) return null;
  return plusActive && plusRenews ? plusExpiresAt + RENEWAL_LEEWAY_MS : plusExpiresAt;
}

/** Valid for past instants too, because `plusExpiresAt` outlives the subscription. */
export function isPlusActive(settings: Settings, instant: Instant): boolean {
  const plusEnd = getPlusEnd(settings);
  return plusEnd === null ? settings.plusActive : instant < plusEnd;
}

export function canUseFeature(feature: PlusFeature, settings: Settings, instant: Instant): boolean {
  return !PLUS_FEATURES.includes(feature) || isPlusActive(settings, instant);
}

export function isMaintaining(settings: Settings, instant: Instant): boolean {
  return settings.maintenanceMode && canUseFeature('maintenanceMode', settings, instant);
}

/** The one active medication that is writable without Plus: the chosen, else the last logged. */
export function findFreeMedication(diary: Diary): Medication | undefined {
  const candidates = diary.medications.filter(
    ({ active, catalogId }) => active && catalogId !== null,
  );
  if (candidates.length <= 1) return candidates[0];

  const findCandidate = (id: string | null | undefined) =>
    candidates.find((medication) => medication.id === id);
  const lastLoggedId = diary.shots.findLast((shot) =>
    findCandidate(shot.medicationId),
  )?.medicationId;
  return (
    findCandidate(diary.settings.freeMedicationId) ?? findCandidate(lastLoggedId) ?? candidates[0]
  );
}

/** The missing Plus feature that makes `medication` read-only, or null if it is writable. */
export function getReadOnlyReason(
  diary: Diary,
  medication: Medication,
  instant: Instant,
): 'customMedications' | 'multipleMedications' | null {
  if (medication.catalogId === null) {
    return canUseFeature('customMedications', diary.settings, instant) ? null : 'customMedications';
  }
  if (!medication.active || canUseFeature('multipleMedications', diary.settings, instant))
    return null;
  return findFreeMedication(diary)?.id === medication.id ? null : 'multipleMedications';
}

/** Whether one more medication may become active, after archiving `replacedId` if given. */
export function canActivateMedication(
  diary: Diary,
  instant: Instant,
  replacedId?: string,
): boolean {
  if (canUseFeature('multipleMedications', diary.settings, instant)) return true;
  const freeMedication = findFreeMedication(diary);
  return freeMedication === undefined || freeMedication.id === replacedId;
}
