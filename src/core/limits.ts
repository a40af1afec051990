import type { DecimalLimits } from './decimal';
import type { MetricKind, Nutrient } from './model';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_METRIC_UNIT_LENGTH = 20;
export const MAX_BACKUP_BYTES = 50_000_000;

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;

export const INTERVAL_DAYS_LIMITS: DecimalLimits = { min: 1, max: 365, fractionDigits: 0 };
export const HEIGHT_CM_LIMITS: DecimalLimits = { min: 50, max: 250, fractionDigits: 3 };

export const METRIC_VALUE_LIMITS: Record<MetricKind, DecimalLimits> = {
  number: { min: -1_000_000, max: 1_000_000, fractionDigits: 2 },
  scale1to5: { min: 1, max: 5, fractionDigits: 0 },
};

export const NUTRIENT_LIMITS: Record<Nutrient, DecimalLimits> = {
  calories: { min: 0, max: 20_000, fractionDigits: 0 },
  proteinG: { min: 0, max: 1000, fractionDigits: 2 },
  fiberG: { min: 0, max: 1000, fractionDigits: 2 },
  waterMl: { min: 0, max: 20_000, fractionDigits: 0 },
};
