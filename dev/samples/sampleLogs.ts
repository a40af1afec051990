export interface SampleSpec {
  readonly label: string;
  readonly seed: number;
  readonly medicationName: string;
  readonly shotCount: number;
  readonly intervalDays: 1 | 7;
  /** In mg. The shots are divided evenly among them. */
  readonly doses: readonly string[];
  /** Every this many doses, one is skipped. 0 for none. */
  readonly skipInterval: number;
  readonly weightCount: number;
  readonly sideEffectCount: number;
  readonly nutritionCount: number;
  /** Activates Plus, and adds a second medication and two metrics. */
  readonly hasPlus: boolean;
}

const elevenWeeks: SampleSpec = {
  label: '11 weeks',
  seed: 1,
  medicationName: 'Wegovy',
  shotCount: 11,
  intervalDays: 7,
  doses: ['0.25', '0.5'],
  skipInterval: 8,
  weightCount: 22,
  sideEffectCount: 18,
  nutritionCount: 150,
  hasPlus: false,
};

const tenYears: SampleSpec = {
  ...elevenWeeks,
  label: '10 years',
  shotCount: 520,
  doses: ['0.25', '0.5', '1', '1.7', '2.4'],
  skipInterval: 25,
  weightCount: 3650,
  sideEffectCount: 2000,
  nutritionCount: 10_000,
};

export const SAMPLE_LOGS = {
  noEntries: {
    ...elevenWeeks,
    label: 'No entries',
    doses: ['0.25'],
    shotCount: 0,
    weightCount: 0,
    sideEffectCount: 0,
    nutritionCount: 0,
  },
  elevenWeeks,
  twoYears: {
    ...tenYears,
    label: '2 years with Plus',
    shotCount: 104,
    weightCount: 300,
    sideEffectCount: 200,
    nutritionCount: 1500,
    hasPlus: true,
  },
  tenYears,
  tenYearsDaily: { ...tenYears, label: '10 years, daily', shotCount: 3650, intervalDays: 1 },
  tenfold: {
    ...tenYears,
    label: '10 years × 10',
    shotCount: 5200,
    intervalDays: 1,
    weightCount: 36_500,
    sideEffectCount: 20_000,
    nutritionCount: 100_000,
  },
} satisfies Record<string, SampleSpec>;

export type SampleName = keyof typeof SAMPLE_LOGS;
