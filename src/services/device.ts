import type { Weekday } from '@/core/calendar';
import type { UnitSystem } from '@/core/model';

export interface LocaleInfo {
  readonly languageTag: string;
  readonly regionCode: string | null;
  readonly timeZone: string | null;
  readonly decimalSeparator: '.' | ',';
  readonly uses24HourClock: boolean;
  readonly firstWeekday: Weekday;
  readonly unitSystem: UnitSystem;
}

export interface Device {
  /** Selects platform wording and features, such as "Apple Health" and the watch. */
  readonly platform: 'ios' | 'android';
  readonly appVersion: string;
  getLocale(): LocaleInfo;
  playSaveHaptic(): Promise<void>;
}
