import * as v from 'valibot';
import { getWeekday, type LocalDate, type Weekday } from '@/core/calendar';
import type { CatalogProduct } from '@/core/catalog';
import { normalizeSchedule, type MedicationInput } from '@/core/commands/medications';
import { parseDecimal } from '@/core/decimal';
import { formatDoseAmount, type DoseUnit } from '@/core/dose';
import { INTERVAL_DAYS_LIMITS } from '@/core/limits';
import type { Medication, Schedule } from '@/core/model';
import type { Formatter } from '@/i18n/formatter';
import { createDoseSchema, createNumberSchema, nameSchema } from '../shared/fieldSchemas';

/** `MedicationInput` as the form holds it, with numbers as typed text. */
export interface MedicationValues extends Omit<
  MedicationInput,
  'dose' | 'intervalDays' | 'weekday'
> {
  readonly dose: string;
  readonly unit: DoseUnit;
  readonly intervalDays: string;
  readonly weekday: Weekday;
}

export function createCustomValues(name: string, today: LocalDate): MedicationValues {
  return {
    name,
    catalogId: null,
    route: 'injection',
    dose: '',
    unit: 'mg',
    frequency: 'weekly',
    intervalDays: '',
    weekday: getWeekday(today),
    timeOfDay: '08:00',
    startDate: today,
    leadTimes: ['h1', 'h12'],
  };
}

export function createProductValues(
  { id, name, route, frequency, unit }: CatalogProduct,
  today: LocalDate,
): MedicationValues {
  return { ...createCustomValues(name, today), catalogId: id, route, frequency, unit };
}

export function toMedicationValues(
  medication: Medication,
  today: LocalDate,
  formatter: Formatter,
): MedicationValues {
  return {
    ...medication,
    dose: formatDoseAmount(medication.dose, formatter.locale.decimalSeparator),
    unit: medication.dose.unit,
    intervalDays: medication.frequency === 'everyNDays' ? String(medication.intervalDays) : '',
    weekday: medication.weekday ?? getWeekday(today),
  };
}

/** Null while the interval is not a valid number. */
export function toSchedule(values: MedicationValues): Schedule | null {
  const intervalDays = parseDecimal(
    values.frequency === 'everyNDays' ? values.intervalDays : '1',
    INTERVAL_DAYS_LIMITS,
  );
  return intervalDays.ok
    ? normalizeSchedule({ ...values, intervalDays: intervalDays.value })
    : null;
}

export function createMedicationSchema(values: MedicationValues, formatter: Formatter) {
  const intervalSchema = createNumberSchema(INTERVAL_DAYS_LIMITS);
  return v.pipe(
    v.object({
      name: nameSchema,
      dose: createDoseSchema(values.unit, formatter),
      // The other frequencies hide the field and imply their interval.
      intervalDays:
        values.frequency === 'everyNDays' ? intervalSchema : v.fallback(intervalSchema, 1),
    }),
    v.transform((parsed): MedicationInput => ({
      ...values,
      ...parsed,
      ...normalizeSchedule({ ...values, ...parsed }),
    })),
  );
}
