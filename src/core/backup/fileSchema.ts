import * as v from 'valibot';
import type { CollectionName } from '../model';
import {
  defineField,
  defineList,
  defineNullableField,
  defineObject,
  defineOptionalField,
} from './fieldSchemas';
import type { BackupSettings } from './format';

const id = defineField('id');
const flag = defineField('flag');
const date = defineField('date');
const dateTime = defineField('dateTime');
const note = defineField('note');
/** Its rule depends on another field, so `recordReaders.ts` validates it. */
const dependentValue = v.optional(v.unknown());

export const FILE_RECORD_SCHEMAS = {
  medications: defineObject({
    id,
    name: defineField('name'),
    catalogId: defineOptionalField('id'),
    isCustom: defineOptionalField('flag'),
    route: defineField('route'),
    doseValue: dependentValue,
    doseUnit: defineField('doseUnit'),
    frequency: defineField('frequency'),
    intervalDays: dependentValue,
    weekday: dependentValue,
    timeOfDay: defineField('timeOfDay'),
    startDate: date,
    leadTimes: defineList(defineField('leadTime')),
    active: flag,
    createdAt: dateTime,
    firstDueDate: defineOptionalField('date'),
    rescheduledAt: v.optional(defineNullableField('dateTime')),
  }),
  shots: defineObject({
    id,
    medicationId: id,
    takenAt: dateTime,
    doseValue: dependentValue,
    doseUnit: defineField('doseUnit'),
    status: defineField('shotStatus'),
    site: defineOptionalField('site'),
    note: v.optional(note, ''),
    source: v.nullish(defineField('shotSource'), 'phone'),
    takenOn: defineOptionalField('date'),
    countsFor: v.optional(defineNullableField('date')),
  }),
  weights: defineObject({
    id,
    kg: defineField('weightKg'),
    measuredAt: dateTime,
    source: v.nullish(defineField('weightSource'), 'manual'),
    healthSampleId: defineOptionalField('id'),
  }),
  sideEffects: defineObject({
    id,
    type: defineField('sideEffectType'),
    severity: defineField('severity'),
    occurredAt: dateTime,
    shotId: defineOptionalField('id'),
    note: v.optional(note, ''),
  }),
  metrics: defineObject({
    id,
    name: defineField('name'),
    unit: v.optional(defineField('metricUnit'), ''),
    kind: defineField('metricKind'),
  }),
  metricEntries: defineObject({
    id,
    metricId: id,
    value: defineField('metricValue'),
    recordedAt: dateTime,
    shotId: v.optional(defineNullableField('id')),
    note: v.optional(note),
  }),
  nutrition: defineObject({
    id,
    date,
    calories: defineOptionalField('calories'),
    proteinG: defineOptionalField('proteinG'),
    fiberG: defineOptionalField('fiberG'),
    waterMl: defineOptionalField('waterMl'),
    createdAt: defineOptionalField('dateTime'),
  }),
} satisfies Record<CollectionName, unknown>;

/** The Plus fields are not read, because only the app store grants Plus. */
export const fileSettingsSchema = defineObject({
  heightCm: defineOptionalField('heightCm'),
  unitSystem: v.optional(defineField('unitSystem')),
  nutritionEnabled: v.optional(flag),
  maintenanceMode: v.optional(flag),
  goalWeightKg: defineOptionalField('weightKg'),
  healthSync: v.optional(flag),
  deletedHealthSampleIds: v.nullish(defineList(id), []),
  disclaimerAccepted: v.optional(flag),
  showMedicationNames: v.optional(flag),
  freeMedicationId: defineOptionalField('id'),
} satisfies Record<keyof BackupSettings, unknown>);
