import type { Instant, LocalDate, TimeOfDay, Weekday } from './calendar';
import type { Dose } from './dose';

export const ROUTES = ['injection', 'oral'] as const;
export const FREQUENCIES = ['weekly', 'daily', 'everyNDays'] as const;
export const LEAD_TIMES = ['h1', 'h12', 'dayOf'] as const;
export const SHOT_STATUSES = ['taken', 'skipped'] as const;
export const SHOT_SOURCES = ['phone', 'watch', 'notification'] as const;
export const WEIGHT_SOURCES = ['manual', 'health'] as const;
export const METRIC_KINDS = ['number', 'scale1to5'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const SEVERITIES = [1, 2, 3, 4, 5] as const;
export const INJECTION_SITES = [
  'abdomenLeft',
  'abdomenRight',
  'thighLeft',
  'thighRight',
  'upperArmLeft',
  'upperArmRight',
  'buttockLeft',
  'buttockRight',
] as const;
export const SIDE_EFFECT_TYPES = [
  'nausea',
  'fatigue',
  'foodAversion',
  'constipation',
  'diarrhea',
  'vomiting',
  'headache',
  'heartburn',
  'bloating',
  'dizziness',
  'injectionSiteReaction',
  'reducedAppetite',
  'abdominalPain',
  'hairThinning',
] as const;

export type Route = (typeof ROUTES)[number];
export type Frequency = (typeof FREQUENCIES)[number];
export type LeadTime = (typeof LEAD_TIMES)[number];
export type ShotSource = (typeof SHOT_SOURCES)[number];
export type MetricKind = (typeof METRIC_KINDS)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type Severity = (typeof SEVERITIES)[number];
export type InjectionSite = (typeof INJECTION_SITES)[number];
export type SideEffectType = (typeof SIDE_EFFECT_TYPES)[number];

export interface Schedule {
  readonly frequency: Frequency;
  /** Days between doses: 7 if weekly, 1 if daily. */
  readonly intervalDays: number;
  /** Null unless weekly. */
  readonly weekday: Weekday | null;
  readonly timeOfDay: TimeOfDay;
  readonly startDate: LocalDate;
}

export interface Medication extends Schedule {
  readonly id: string;
  readonly name: string;
  /** Null for a custom medication. */
  readonly catalogId: string | null;
  readonly route: Route;
  readonly dose: Dose;
  readonly leadTimes: readonly LeadTime[];
  /** False once archived. */
  readonly active: boolean;
  /** The first due date of the current schedule. */
  readonly firstDueDate: LocalDate;
  /** When the schedule was last restarted. Shots before it cannot move a dose before `firstDueDate`. */
  readonly rescheduledAt: Instant | null;
  readonly createdAt: Instant;
}

export interface Shot {
  readonly id: string;
  readonly medicationId: string;
  readonly takenAt: Instant;
  /** The date of `takenAt` in the zone where it was logged, so that travel moves no due date. */
  readonly takenOn: LocalDate;
  /** The scheduled dose that this settles, or null for an extra shot. */
  readonly countsFor: LocalDate | null;
  readonly dose: Dose;
  readonly status: (typeof SHOT_STATUSES)[number];
  readonly site: InjectionSite | null;
  readonly note: string;
  readonly source: ShotSource;
}

export interface WeightEntry {
  readonly id: string;
  readonly kg: number;
  readonly measuredAt: Instant;
  readonly source: (typeof WEIGHT_SOURCES)[number];
  readonly healthSampleId: string | null;
}

export interface SideEffectEntry {
  readonly id: string;
  readonly type: SideEffectType;
  readonly severity: Severity;
  readonly occurredAt: Instant;
  readonly shotId: string | null;
  readonly note: string;
}

export interface CustomMetric {
  readonly id: string;
  readonly name: string;
  readonly unit: string;
  readonly kind: MetricKind;
}

export interface MetricEntry {
  readonly id: string;
  readonly metricId: string;
  readonly value: number;
  readonly recordedAt: Instant;
  readonly shotId: string | null;
  readonly note: string;
}

export const NUTRIENTS = ['calories', 'proteinG', 'fiberG', 'waterMl'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];
/** Null is an amount that was left empty. */
export type NutrientAmounts = Readonly<Record<Nutrient, number | null>>;

export interface NutritionEntry extends NutrientAmounts {
  readonly id: string;
  readonly date: LocalDate;
  /** Orders the entries of one date. */
  readonly createdAt: Instant;
}

export interface Settings {
  readonly heightCm: number | null;
  readonly unitSystem: UnitSystem;
  readonly nutritionEnabled: boolean;
  readonly maintenanceMode: boolean;
  readonly goalWeightKg: number | null;
  readonly healthSync: boolean;
  /** Health samples that the user deleted here, which sync must not import again. */
  readonly deletedHealthSampleIds: readonly string[];
  readonly disclaimerAccepted: boolean;
  /** Shows names and doses on reminders, lock-screen widgets, complications and Android widgets. */
  readonly showMedicationNames: boolean;
  /** The medication chosen to stay writable without Plus. */
  readonly freeMedicationId: string | null;
  readonly plusActive: boolean;
  /** Kept after Plus ends, to validate watch actions that arrive late. */
  readonly plusExpiresAt: Instant | null;
  /** Whether the subscription is set to renew at `plusExpiresAt`. Never exported or imported. */
  readonly plusRenews: boolean;
}

/** Identifies one reminder of one scheduled dose. */
export interface ReminderKey {
  readonly medicationId: string;
  readonly doseDate: LocalDate;
  readonly leadTime: LeadTime;
}

export interface Snooze extends ReminderKey {
  readonly snoozeCount: number;
  readonly fireAt: Instant;
}

export interface RejectedWatchAction {
  readonly id: string;
  /** The message as it arrived. */
  readonly json: string;
  /** A `CommandErrorCode`. */
  readonly reason: string;
}

/** State of this installation, which a backup omits. */
export interface DeviceState {
  readonly onboardingCompleted: boolean;
  readonly plusIsTrial: boolean;
  readonly snoozes: readonly Snooze[];
  readonly lastExportedAt: Instant | null;
  readonly healthSyncedAt: Instant | null;
  /** Manual weights not yet written to the health store. */
  readonly pendingHealthWeightIds: readonly string[];
  /** Oldest first. */
  readonly processedWatchActionIds: readonly string[];
  readonly rejectedWatchActions: readonly RejectedWatchAction[];
}

export interface RecordByCollection {
  medications: Medication;
  shots: Shot;
  weights: WeightEntry;
  sideEffects: SideEffectEntry;
  metrics: CustomMetric;
  metricEntries: MetricEntry;
  nutrition: NutritionEntry;
}

export type CollectionName = keyof RecordByCollection;

/** Each collection is sorted, oldest first. See `collections.ts`. */
export type Collections = {
  readonly [Name in CollectionName]: readonly RecordByCollection[Name][];
};

export interface Diary extends Collections {
  readonly settings: Settings;
  readonly device: DeviceState;
}
