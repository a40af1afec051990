import type { Instant } from './calendar';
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

/** Valid for past instants too, because `plusExpiresAt` outlives the subscription. */
export function isPlusActive(settings: Settings, instant: Instant): boolean {
  return settings.plusExpiresAt === null ? settings.plusActive : instant < settings.plusExpiresAt;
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
