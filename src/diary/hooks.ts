import { createContext, use } from 'react';
import { useStore } from 'zustand';
import {
  MINUTE_MS,
  toEpochMinute,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/core/calendar';
import type { Diary, Route } from '@/core/model';
import { canUseFeature, type PlusFeature } from '@/core/tiers';
import { getWeightUnit, type WeightUnit } from '@/core/weight';
import type { Formatter } from '@/i18n/formatter';
import type { DiaryRuntime } from './runtime';
import type { DiaryState, DiaryStore } from './state';

export const RuntimeContext = createContext<DiaryRuntime | null>(null);
/** A copy of the store that a subtree renders from. Commands always use the runtime's own. */
export const DisplayedStoreContext = createContext<DiaryStore | null>(null);

export function useRuntime(): DiaryRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** `select` must return a primitive or an object from the state, not a new object. */
export function useDiaryState<Value>(select: (state: DiaryState) => Value): Value {
  const { store } = useRuntime();
  return useStore(use(DisplayedStoreContext) ?? store, select);
}

export function useDiary(): Diary {
  return useDiaryState((state) => state.diary);
}

/** One collection, the settings or the device state. */
export function useDiaryField<Key extends keyof Diary>(key: Key): Diary[Key] {
  return useDiaryState((state) => state.diary[key]);
}

export function useNow(): Instant {
  return useDiaryState((state) => state.now);
}

/** The start of the current minute. Unlike `useNow`, it does not change with each save. */
export function useCurrentMinute(): Instant {
  return useDiaryState((state) => toEpochMinute(state.now) * MINUTE_MS);
}

export function useToday(): LocalDate {
  return useDiaryState((state) => toLocalDate(state.now));
}

export function useFormatter(): Formatter {
  return useDiaryState((state) => state.formatter);
}

export function useWeightUnit(): WeightUnit {
  return useDiaryState((state) => getWeightUnit(state.diary.settings.unitSystem));
}

export function useCanUseFeature(feature: PlusFeature): boolean {
  return useDiaryState((state) => canUseFeature(feature, state.diary.settings, state.now));
}

/** Decides between "shot" and "dose" where no single medication is meant. */
export function useMainRoute(): Route {
  return useDiaryState(({ diary: { medications } }) =>
    medications.length > 0 && medications.every(({ route }) => route === 'oral')
      ? 'oral'
      : 'injection',
  );
}
