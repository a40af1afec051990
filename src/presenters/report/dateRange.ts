import type { DateRange } from '@/core/periods';
import type { Formatter } from '@/i18n/formatter';

/** "11 Jan – 8 Feb 2027". A printed page has no "today", so the year is always given. */
export function formatDateRange({ from, to }: DateRange, formatter: Formatter): string {
  const lastDate = formatter.formatLocalDate(to, 'dateWithYear');
  if (from === to) return lastDate;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatter.formatLocalDate(from, isSameYear ? 'date' : 'dateWithYear')} – ${lastDate}`;
}
