import * as v from 'valibot';
import { WEEKDAYS } from '../calendar';
import { DOSE_UNITS } from '../dose';
import {
  MAX_METRIC_UNIT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  METRIC_VALUE_LIMITS,
  NUTRIENT_LIMITS,
} from '../limits';
import {
  FREQUENCIES,
  INJECTION_SITES,
  LEAD_TIMES,
  METRIC_KINDS,
  ROUTES,
  SEVERITIES,
  SHOT_SOURCES,
  SHOT_STATUSES,
  SIDE_EFFECT_TYPES,
  UNIT_SYSTEMS,
  WEIGHT_SOURCES,
} from '../model';
import {
  parseFlag,
  parseHeightCm,
  parseId,
  parseInstant,
  parseIntegerOption,
  parseKey,
  parseLocalDate,
  parseNumber,
  parseText,
  parseTimeOfDay,
  parseWeightKg,
} from './fieldParsers';

const PARSER_BY_RULE = {
  id: parseId,
  flag: parseFlag,
  date: parseLocalDate,
  dateTime: parseInstant,
  timeOfDay: parseTimeOfDay,
  weightKg: parseWeightKg,
  heightCm: parseHeightCm,
  name: (value) => parseText(value, MAX_NAME_LENGTH) || undefined,
  note: (value) => parseText(value ?? '', MAX_NOTE_LENGTH),
  metricUnit: (value) => parseText(value ?? '', MAX_METRIC_UNIT_LENGTH),
  metricValue: (value) => parseNumber(value, METRIC_VALUE_LIMITS.number),
  calories: (value) => parseNumber(value, NUTRIENT_LIMITS.calories),
  proteinG: (value) => parseNumber(value, NUTRIENT_LIMITS.proteinG),
  fiberG: (value) => parseNumber(value, NUTRIENT_LIMITS.fiberG),
  waterMl: (value) => parseNumber(value, NUTRIENT_LIMITS.waterMl),
  severity: (value) => parseIntegerOption(value, SEVERITIES),
  weekday: (value) => parseIntegerOption(value, WEEKDAYS),
  doseUnit: (value) => parseKey(value, DOSE_UNITS),
  route: (value) => parseKey(value, ROUTES),
  frequency: (value) => parseKey(value, FREQUENCIES),
  leadTime: (value) => parseKey(value, LEAD_TIMES),
  shotStatus: (value) => parseKey(value, SHOT_STATUSES),
  shotSource: (value) => parseKey(value, SHOT_SOURCES),
  site: (value) => parseKey(value, INJECTION_SITES),
  weightSource: (value) => parseKey(value, WEIGHT_SOURCES),
  sideEffectType: (value) => parseKey(value, SIDE_EFFECT_TYPES),
  metricKind: (value) => parseKey(value, METRIC_KINDS),
  unitSystem: (value) => parseKey(value, UNIT_SYSTEMS),
} satisfies Record<string, (value: unknown) => unknown>;

type ValueRule = keyof typeof PARSER_BY_RULE;
type ParsedValue<Rule extends ValueRule> = NonNullable<ReturnType<(typeof PARSER_BY_RULE)[Rule]>>;

/** What a field must be. The catalogue has a sentence for each rule. */
export type FieldRule =
  | ValueRule
  | 'object'
  | 'list'
  | 'dose'
  | 'intervalDays'
  | 'dateOfTakenAt'
  | 'anyNutrient'
  | 'knownMedication'
  | 'knownMetric'
  | 'unchangedMetricKind'
  | 'idListLength';

// Every schema uses its `FieldRule` as the message of its issues.

export function defineField<Rule extends ValueRule>(rule: Rule) {
  return v.pipe(
    v.unknown(),
    v.rawTransform(({ dataset, addIssue }) => {
      const parsed = PARSER_BY_RULE[rule](dataset.value);
      if (parsed === undefined) addIssue({ message: rule });
      return parsed as ParsedValue<Rule>;
    }),
  );
}

/** Reads null and the empty string as null. */
export function defineNullableField<Rule extends ValueRule>(rule: Rule) {
  return v.pipe(
    v.unknown(),
    v.transform((value): unknown => (value === '' ? null : value)),
    v.nullable(defineField(rule)),
  );
}

/** Also reads an absent field as null. */
export function defineOptionalField<Rule extends ValueRule>(rule: Rule) {
  return v.optional(defineNullableField(rule), null);
}

export function defineList<Item extends v.GenericSchema>(item: Item) {
  return v.array(item, 'list' satisfies FieldRule);
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Drops unknown fields. `v.object` alone would also accept an array. */
export function defineObject<Entries extends v.ObjectEntries>(entries: Entries) {
  const rule: FieldRule = 'object';
  return v.pipe(v.custom<unknown>(isJsonObject, rule), v.object(entries, rule));
}
