import * as v from 'valibot';
import { DOSE_UNITS } from './dose';
import { INJECTION_SITES, SEVERITIES, SIDE_EFFECT_TYPES } from './model';
import { WEIGHT_UNITS } from './weight';

export const WATCH_ACTION_VERSION = 1;

const envelopeEntries = {
  version: v.literal(WATCH_ACTION_VERSION),
  id: v.pipe(v.string(), v.nonEmpty()),
  /** The time of the tap, in milliseconds since the Unix epoch. */
  performedAt: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(Date.UTC(9999, 0))),
};

export const watchActionSchema = v.variant('kind', [
  v.object({
    ...envelopeEntries,
    kind: v.literal('shot'),
    medicationId: v.string(),
    doseAmount: v.string(),
    doseUnit: v.picklist(DOSE_UNITS),
    site: v.nullish(v.picklist(INJECTION_SITES), null),
  }),
  v.object({
    ...envelopeEntries,
    kind: v.literal('weight'),
    weightTenths: v.pipe(v.number(), v.safeInteger()),
    weightUnit: v.picklist(WEIGHT_UNITS),
  }),
  v.object({
    ...envelopeEntries,
    kind: v.literal('sideEffect'),
    sideEffectType: v.picklist(SIDE_EFFECT_TYPES),
    severity: v.picklist(SEVERITIES),
  }),
]);

export type WatchAction = v.InferOutput<typeof watchActionSchema>;

/** An action as the phone's inbox holds it. */
export interface WatchMessage {
  readonly id: string;
  readonly json: string;
}

const watchMessageSchema = v.pipe(v.string(), v.parseJson(), watchActionSchema);

/** Null if `json` is malformed or of another version. */
export function parseWatchAction(json: string): WatchAction | null {
  const result = v.safeParse(watchMessageSchema, json);
  return result.success ? result.output : null;
}
