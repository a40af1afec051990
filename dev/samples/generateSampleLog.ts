import {
  addCalendarDays,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  type Instant,
} from '@/core/calendar';
import type { Command } from '@/core/commands/command';
import { roundDecimal } from '@/core/decimal';
import {
  SIDE_EFFECT_TYPES,
  type CustomMetric,
  type NutritionEntry,
  type SideEffectEntry,
  type WeightEntry,
} from '@/core/model';
import { isTaken } from '@/core/shots';
import { generateDoses } from './generateDoses';
import { createRandom } from './random';
import type { SampleSpec } from './sampleLogs';

const COMMON_SIDE_EFFECTS = [
  'nausea',
  'nausea',
  'nausea',
  'fatigue',
  'fatigue',
  'constipation',
] as const;
const NOTES = ['', '', '', '', 'After lunch', 'Gone by the evening'];
const SECOND_MEDICATION = {
  name: 'Rybelsus',
  catalogId: 'rybelsus',
  route: 'oral',
  timeOfDay: '21:00',
  shotCount: 30,
  intervalDays: 1,
  doses: ['3'],
  skipInterval: 0,
} as const;

/** Invented entries that end at the current time. Expects an empty diary. */
export function generateSampleLog(spec: SampleSpec): Command {
  return (context) => {
    const { now, createId } = context;
    const random = createRandom(spec.seed);
    const dayCount = Math.max(1, spec.shotCount) * spec.intervalDays - (spec.intervalDays - 3);

    /** `count` entries, spread evenly over the log's days. `progress` runs up to 1. */
    function generateEntries<Entry>(
      count: number,
      createEntry: (instant: Instant, progress: number) => Entry,
    ): Entry[] {
      return Array.from({ length: count }, (_, index) => {
        const progress = count === 1 ? 1 : index / (count - 1);
        const date = addCalendarDays(toLocalDate(now), -Math.floor((1 - progress) * dayCount));
        return createEntry(
          Math.min(now, toInstant(date, '07:00') + random.getInteger(0, 120) * MINUTE_MS),
          progress,
        );
      });
    }

    const main = generateDoses(
      {
        ...spec,
        name: spec.medicationName,
        catalogId: 'wegovy',
        route: 'injection',
        timeOfDay: '08:00',
      },
      context,
      random,
    );
    const courses = spec.hasPlus
      ? [main, generateDoses(SECOND_MEDICATION, context, random)]
      : [main];
    const takenShots = main.shots.filter(isTaken);
    const totalLossKg = Math.min(17, dayCount / 17);

    const weights = generateEntries(spec.weightCount, (measuredAt, progress): WeightEntry => {
      const kg = roundDecimal(
        92.6 -
          totalLossKg * Math.sin((progress * Math.PI) / 2) +
          (random.getFraction() - 0.5) * 0.7,
        1,
      );
      const healthSampleId = random.getFraction() < 0.5 ? createId() : null;
      return {
        id: createId(),
        kg,
        measuredAt,
        source: healthSampleId ? 'health' : 'manual',
        healthSampleId,
      };
    });

    const sideEffects = Array.from({ length: spec.sideEffectCount }, (): SideEffectEntry => {
      const shot = random.pickItem(takenShots);
      return {
        id: createId(),
        type: random.pickItem(random.getFraction() < 0.8 ? COMMON_SIDE_EFFECTS : SIDE_EFFECT_TYPES),
        severity: random.pickItem([1, 1, 2, 2, 2, 3, 3, 4] as const),
        occurredAt: Math.min(
          now,
          shot.takenAt + random.pickItem([4, 11, 24, 28, 34, 51, 77]) * HOUR_MS,
        ),
        shotId: shot.id,
        note: random.pickItem(NOTES),
      };
    });

    const nutrition = generateEntries(spec.nutritionCount, (createdAt): NutritionEntry => ({
      id: createId(),
      date: toLocalDate(createdAt),
      calories: random.getInteger(25, 70) * 10,
      proteinG: random.getInteger(20, 90) / 2,
      fiberG: random.getInteger(2, 12),
      waterMl: random.pickItem([null, 250, 500]),
      createdAt,
    }));

    const metrics: CustomMetric[] = spec.hasPlus
      ? [
          { id: createId(), name: 'Waist', unit: 'cm', kind: 'number' },
          { id: createId(), name: 'Hiccups', unit: '', kind: 'scale1to5' },
        ]
      : [];
    const metricEntries = metrics.flatMap(({ id: metricId, kind }) =>
      generateEntries(spec.shotCount, (recordedAt, progress) => {
        const value =
          kind === 'number'
            ? roundDecimal(108 - 14 * progress + random.getFraction(), 1)
            : random.getInteger(1, 3);
        return { id: createId(), metricId, value, recordedAt, shotId: null, note: '' };
      }),
    );

    return {
      medications: { added: courses.map(({ medication }) => medication) },
      shots: { added: courses.flatMap(({ shots }) => shots) },
      weights: { added: weights },
      sideEffects: { added: sideEffects },
      nutrition: { added: nutrition },
      metrics: { added: metrics },
      metricEntries: { added: metricEntries },
      settings: { disclaimerAccepted: true, heightCm: 170, nutritionEnabled: true },
      device: { onboardingCompleted: true },
    };
  };
}
