import { getSequentialDosePeriods } from '@/core/chart/dosePeriods';
import type { TimeChartData } from '@/core/chart/timeChart';
import type { WeightBand } from '@/core/maintenance';
import type { Diary } from '@/core/model';
import { sliceByDateRange, type DateRange } from '@/core/periods';
import { convertFromKg, type WeightUnit } from '@/core/weight';
import type { Formatter } from '@/i18n/formatter';

/** Keeps day-to-day variation from filling the whole chart. */
const MIN_AXIS_SPAN_KG = 3;

interface WeightChartSource extends Pick<Diary, 'weights' | 'medications' | 'shots'> {
  readonly range: DateRange;
  readonly unit: WeightUnit;
  readonly band: WeightBand | null;
}

/** The weight chart's data in the user's unit, with the periods at each logged dose as bands. */
export function buildWeightChartData(
  source: WeightChartSource,
  formatter: Formatter,
): TimeChartData {
  const { weights, range, unit, band } = source;
  const periods = getSequentialDosePeriods(source);
  const hasSeveralMedications = source.shots.some(
    ({ medicationId }) => medicationId !== periods[0]?.medication.id,
  );
  return {
    range,
    minValueSpan: convertFromKg(MIN_AXIS_SPAN_KG, unit),
    points: sliceByDateRange(weights, range, (entry) => entry.measuredAt).map((entry) => ({
      instant: entry.measuredAt,
      value: convertFromKg(entry.kg, unit),
    })),
    timeBands: periods.map(({ start, end, dose, medication }) => ({
      start,
      end,
      label: hasSeveralMedications
        ? `${medication.name} ${formatter.formatDose(dose)}`
        : formatter.formatDose(dose),
    })),
    valueBand: band
      ? { min: convertFromKg(band.minKg, unit), max: convertFromKg(band.maxKg, unit) }
      : undefined,
  };
}
