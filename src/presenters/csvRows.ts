import { indexById } from '@/core/arrays';
import { toLocalDate, toTimeOfDay, type Instant } from '@/core/calendar';
import { roundDecimal } from '@/core/decimal';
import { formatDoseAmount } from '@/core/dose';
import type { CollectionName, Diary, RecordByCollection } from '@/core/model';
import { isTaken } from '@/core/shots';
import { calculateBmi, formatWeightAmount, getWeightUnit } from '@/core/weight';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';

export type CsvColumn = keyof typeof strings.csv.headings;
export type CsvRow = Partial<Record<CsvColumn, string | number | null>>;
export type RowBuilders = {
  [Name in CollectionName]: (record: RecordByCollection[Name]) => CsvRow | null;
};

const { csv: text, terms } = strings;

function toTimeColumns(instant: Instant): CsvRow {
  return { date: toLocalDate(instant), time: toTimeOfDay(instant) };
}

export function createRowBuilders(diary: Diary, formatter: Formatter): RowBuilders {
  const medicationsById = indexById(diary.medications);
  const shotsById = indexById(diary.shots);
  const metricsById = indexById(diary.metrics);
  const weightUnit = getWeightUnit(diary.settings.unitSystem);

  function formatLinkedShot(shotId: string | null): string | undefined {
    const shot = shotId === null ? undefined : shotsById.get(shotId);
    return shot && `${toLocalDate(shot.takenAt)} ${toTimeOfDay(shot.takenAt)}`;
  }

  // Only taken shots fill the dose column, so that its sum is the amount taken.
  return {
    medications: (medication) => ({
      date: medication.startDate,
      entry: text.medication,
      name: medication.name,
      status: medication.active ? text.active : text.archived,
      schedule: joinDetails(
        `${formatDoseAmount(medication.dose)} ${medication.dose.unit}`,
        terms.routes[medication.route],
        formatter.formatSchedule(medication),
      ),
    }),
    shots(shot) {
      const medication = medicationsById.get(shot.medicationId);
      return {
        entry: text.shot[medication?.route ?? 'injection'],
        ...toTimeColumns(shot.takenAt),
        name: medication?.name,
        status: text.statuses[shot.status],
        ...(isTaken(shot) && { dose: formatDoseAmount(shot.dose), doseUnit: shot.dose.unit }),
        site: shot.site && terms.sites[shot.site],
        countsFor: shot.countsFor ?? text.extra,
        source: text.sources[shot.source],
        note: shot.note,
      };
    },
    weights(entry) {
      const bmi = calculateBmi(entry.kg, diary.settings.heightCm);
      return {
        entry: text.weight,
        ...toTimeColumns(entry.measuredAt),
        weight: formatWeightAmount(entry.kg, weightUnit),
        weightUnit,
        bmi: bmi === null ? null : roundDecimal(bmi, 1),
        source: text.sources[entry.source],
      };
    },
    sideEffects: (entry) => ({
      entry: text.sideEffect,
      ...toTimeColumns(entry.occurredAt),
      name: terms.sideEffects[entry.type],
      severity: entry.severity,
      linkedShot: formatLinkedShot(entry.shotId),
      note: entry.note,
    }),
    // A metric is not an entry. Its name and unit are in the rows of its entries.
    metrics: () => null,
    metricEntries(entry) {
      const metric = metricsById.get(entry.metricId);
      return {
        name: metric?.name,
        ...toTimeColumns(entry.recordedAt),
        ...(metric?.kind === 'scale1to5'
          ? { entry: text.sideEffect, severity: entry.value }
          : { entry: text.metric, value: entry.value, valueUnit: metric?.unit }),
        linkedShot: formatLinkedShot(entry.shotId),
        note: entry.note,
      };
    },
    nutrition: ({ date, calories, proteinG, fiberG, waterMl }) => ({
      date,
      entry: text.nutrition,
      calories,
      proteinG,
      fiberG,
      waterMl,
    }),
  };
}
