import type { Instant } from '@/core/calendar';
import type { Diary } from '@/core/model';
import type { DateRange } from '@/core/periods';
import type { Formatter } from '@/i18n/formatter';

type ColorName = 'page' | 'line' | 'text' | 'secondaryText' | 'accent' | 'accentTint' | 'notice';

/** The app's look, passed in because the design layer is above this one. */
export interface ReportTheme {
  readonly colors: Readonly<Record<ColorName, string>>;
  readonly markPaths: readonly { d: string; strokeWidth: number; opacity: number }[];
}

export interface ReportContext {
  readonly diary: Diary;
  readonly range: DateRange;
  readonly now: Instant;
  readonly formatter: Formatter;
  readonly theme: ReportTheme;
}
