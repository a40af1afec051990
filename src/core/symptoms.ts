import { findPartitionIndex, groupByKey } from './arrays';
import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from './calendar';
import type { CustomMetric, Diary, Shot, SideEffectEntry } from './model';
import { isTaken } from './shots';

/** A side effect of a built-in type, or an entry of a 1-to-5 metric, which is a user's own side effect. */
export type Symptom = Omit<SideEffectEntry, 'type' | 'severity'> & {
  readonly type: SideEffectEntry['type'] | CustomMetric;
  readonly severity: number;
};

export interface SymptomSummary {
  readonly type: Symptom['type'];
  readonly count: number;
  readonly averageSeverity: number;
  /** Entries by calendar days since the shot: index 0 to 6, and 7 for seven or more. */
  readonly countsByDay: readonly number[];
}

/** Oldest first. */
export function getSymptoms({
  sideEffects,
  metrics,
  metricEntries,
}: Pick<Diary, 'sideEffects' | 'metrics' | 'metricEntries'>): readonly Symptom[] {
  const customSymptoms = metrics
    .filter(({ kind }) => kind === 'scale1to5')
    .flatMap((metric) =>
      metricEntries
        .filter(({ metricId }) => metricId === metric.id)
        .map(({ id, value, recordedAt, shotId, note }) => ({
          id,
          type: metric,
          severity: value,
          occurredAt: recordedAt,
          shotId,
          note,
        })),
    );
  if (customSymptoms.length === 0) return sideEffects;
  return [...sideEffects, ...customSymptoms].sort(
    (left, right) => left.occurredAt - right.occurredAt,
  );
}

/** Most frequent first. Days count from the linked shot if it is earlier, else from the last earlier one. */
export function summarizeSymptoms(
  symptoms: readonly Symptom[],
  shots: readonly Shot[],
): SymptomSummary[] {
  const takenShots = shots.filter(isTaken);
  const shotsById = new Map<string | null, Shot>(takenShots.map((shot) => [shot.id, shot]));

  function getDayIndex({ shotId, occurredAt }: Symptom): number | undefined {
    const linkedShot = shotsById.get(shotId);
    const shot =
      linkedShot && linkedShot.takenAt <= occurredAt
        ? linkedShot
        : takenShots[findPartitionIndex(takenShots, ({ takenAt }) => takenAt <= occurredAt) - 1];
    return (
      shot &&
      Math.min(DAYS_PER_WEEK, countDaysBetween(toLocalDate(shot.takenAt), toLocalDate(occurredAt)))
    );
  }

  return Array.from(
    groupByKey(symptoms, ({ type }) => type),
    ([type, entries]) => {
      const entriesByDay = groupByKey(entries, getDayIndex);
      return {
        type,
        count: entries.length,
        averageSeverity: entries.reduce((sum, { severity }) => sum + severity, 0) / entries.length,
        countsByDay: Array.from(
          { length: DAYS_PER_WEEK + 1 },
          (_, dayIndex) => entriesByDay.get(dayIndex)?.length ?? 0,
        ),
      };
    },
  ).sort((left, right) => right.count - left.count);
}
