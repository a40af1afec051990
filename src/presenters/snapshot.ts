import {
  addCalendarDays,
  getStartOfDay,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/core/calendar';
import { formatDoseAmount } from '@/core/dose';
import { getLogShotUrl, getPaywallUrl, HOME_URL } from '@/core/links';
import { INJECTION_SITES, SIDE_EFFECT_TYPES, type Diary, type Medication } from '@/core/model';
import { getNextDueDate } from '@/core/schedule/dueDates';
import { findLastTakenShot, getMedicationShots } from '@/core/shots';
import { getSiteUsage } from '@/core/sites';
import {
  SNAPSHOT_HORIZON_DAYS,
  SNAPSHOT_VERSION,
  type Snapshot,
  type SnapshotMedication,
  type SnapshotNotice,
  type SnapshotNoticeKind,
  type SnapshotWatchData,
} from '@/core/snapshot';
import { canUseFeature, getPlusEnd } from '@/core/tiers';
import { convertFromKg, getWeightRange, getWeightUnit, type WeightUnit } from '@/core/weight';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { buildSnapshotEntries } from './snapshotEntries';

/** Where the watch's crown starts if no weight has been logged. */
const DEFAULT_WEIGHTS: Record<WeightUnit, number> = { kg: 80, lb: 175 };

function buildMedication(
  diary: Diary,
  medication: Medication,
  today: LocalDate,
  formatter: Formatter,
): SnapshotMedication {
  const shots = getMedicationShots(diary.shots, medication.id);
  const lastShot = findLastTakenShot(shots);
  const lastLine = lastShot
    ? strings.snapshot.last(formatter.formatInstant(lastShot.takenAt, 'day'))
    : strings.snapshot.noneLogged;
  const nextDueDate = getNextDueDate(medication, shots);
  return {
    id: medication.id,
    name: medication.name,
    route: medication.route,
    doseText: formatter.formatDose(medication.dose),
    doseAmount: formatDoseAmount(medication.dose),
    doseUnit: medication.dose.unit,
    lastLine,
    lastLineWithSite: joinDetails(lastLine, lastShot?.site && strings.terms.sites[lastShot.site]),
    shotDayTitle: strings.terms.shotDay[medication.route],
    logLabel: strings.terms.logShot[medication.route],
    logUrl: getLogShotUrl(medication.id),
    entries: buildSnapshotEntries({ medication, nextDueDate, lastLine, formatter }, today),
  };
}

function createNotice(kind: SnapshotNoticeKind, startsAt: Instant): SnapshotNotice {
  const url = kind === 'withoutPlus' ? getPaywallUrl('widgets') : HOME_URL;
  return { startsAt, kind, ...strings.snapshot.notices[kind], url };
}

function buildNotices(diary: Diary, now: Instant): SnapshotNotice[] {
  if (!canUseFeature('widgets', diary.settings, now)) return [createNotice('withoutPlus', 0)];

  const horizon = getStartOfDay(addCalendarDays(toLocalDate(now), SNAPSHOT_HORIZON_DAYS));
  const plusEnd = getPlusEnd(diary.settings);
  const notices: SnapshotNotice[] = [];
  if (!diary.medications.some(({ active }) => active))
    notices.push(createNotice('noMedication', 0));
  if (plusEnd !== null && plusEnd < horizon) notices.push(createNotice('withoutPlus', plusEnd));
  return [...notices, createNotice('expired', horizon)];
}

function buildWatchData(diary: Diary, now: Instant, formatter: Formatter): SnapshotWatchData {
  const weightUnit = getWeightUnit(diary.settings.unitSystem);
  const { min, max } = getWeightRange(weightUnit);
  const lastWeight = canUseFeature('watch', diary.settings, now) ? diary.weights.at(-1) : undefined;
  const initialWeight = lastWeight
    ? convertFromKg(lastWeight.kg, weightUnit)
    : DEFAULT_WEIGHTS[weightUnit];
  return {
    sites: INJECTION_SITES.map((key) => ({ key, label: strings.terms.sites[key] })),
    suggestedSite: getSiteUsage(diary.shots).leastRecentSite,
    sideEffectTypes: SIDE_EFFECT_TYPES.map((key) => ({
      key,
      label: strings.terms.sideEffects[key],
    })),
    weightUnit,
    initialWeightTenths: Math.round(Math.min(max, Math.max(min, initialWeight)) * 10),
    minWeightTenths: Math.round(min * 10),
    maxWeightTenths: Math.round(max * 10),
    decimalSeparator: formatter.locale.decimalSeparator,
    acknowledgedActionIds: diary.device.processedWatchActionIds,
    rejectedActionCount: diary.device.rejectedWatchActions.length,
  };
}

/** Everything that the widgets and the watch display, for `SNAPSHOT_HORIZON_DAYS` from `now`. */
export function buildSnapshot(
  diary: Diary,
  now: Instant,
  formatter: Formatter,
  revision = now,
): Snapshot {
  const medications = canUseFeature('widgets', diary.settings, now)
    ? diary.medications.filter(({ active }) => active)
    : [];
  return {
    version: SNAPSHOT_VERSION,
    revision,
    showsNames: diary.settings.showMedicationNames,
    medications: medications.map((medication) =>
      buildMedication(diary, medication, toLocalDate(now), formatter),
    ),
    notices: buildNotices(diary, now),
    watch: buildWatchData(diary, now, formatter),
  };
}
