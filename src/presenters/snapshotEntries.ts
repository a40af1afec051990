import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getStartOfDay,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/core/calendar';
import { roundDecimal } from '@/core/decimal';
import type { Medication } from '@/core/model';
import { getDoseStatus, type DoseStatus } from '@/core/schedule/status';
import { SNAPSHOT_HORIZON_DAYS, type SnapshotEntry } from '@/core/snapshot';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';

interface TimelineSource {
  readonly medication: Medication;
  readonly nextDueDate: LocalDate;
  readonly lastLine: string;
  readonly formatter: Formatter;
}

type EntryText = Omit<
  SnapshotEntry,
  'startsAt' | 'phase' | 'dueAt' | 'progress' | 'accessibilityLabel'
>;

function buildEntryText(
  { medication: { route }, lastLine, formatter }: TimelineSource,
  status: DoseStatus,
  today: LocalDate,
): EntryText {
  const text = strings.snapshot;
  const dayCount = Math.abs(countDaysBetween(today, status.doseDate));
  const time = formatter.formatTime(status.dueAt);
  const dueDateTime = formatter.formatDateTime(status.dueAt);
  const upcoming = {
    title: strings.terms.nextShot[route],
    footer: lastLine,
    dueLine: text.next(dueDateTime),
    dueDateTime,
  };

  switch (status.phase) {
    case 'counting':
      return {
        ...upcoming,
        headline: text.days(dayCount),
        // A weekday alone is ambiguous a week or more ahead.
        detail: `${formatter.formatInstant(status.dueAt, dayCount < DAYS_PER_WEEK ? 'shortWeekday' : 'date')} ${time}`,
        ringValue: String(dayCount),
        ringUnit: text.dayUnit(dayCount),
        summary: text.countingSummary(route, dayCount),
      };
    case 'shotDay':
      return {
        ...upcoming,
        headline: strings.common.today,
        detail: `${strings.common.today} ${time}`,
        ringValue: strings.common.today,
        ringUnit: time,
        summary: text.shotDaySummary(route, time),
      };
    case 'due':
      return {
        ...upcoming,
        title: strings.terms.shotDay[route],
        headline: strings.terms.dueToday,
        detail: text.since(time),
        ringValue: text.due,
        ringUnit: text.todayUnit,
        dueLine: text.dueAt(dueDateTime),
        summary: text.dueSummary(route),
      };
    case 'notLogged':
      return {
        title: strings.terms.notLogged,
        headline: text.daysAgo(dayCount),
        detail: text.wasDue(formatter.formatInstant(status.dueAt, 'day')),
        footer: text.next(formatter.formatLocalDate(status.upcomingDate, 'day')),
        // "2 days ago" alone in the ring would read as the time of the last shot.
        ringValue: strings.common.noValue,
        ringUnit: strings.terms.notLogged,
        dueLine: text.wasDue(dueDateTime),
        dueDateTime,
        summary: text.notLoggedSummary(route),
      };
  }
}

function buildEntry(source: TimelineSource, startsAt: Instant): SnapshotEntry {
  const status = getDoseStatus(source.medication, source.nextDueDate, startsAt);
  const today = toLocalDate(startsAt);
  const text = buildEntryText(source, status, today);
  const remainingShare = countDaysBetween(today, status.doseDate) / source.medication.intervalDays;
  return {
    startsAt,
    phase: status.phase,
    dueAt: status.dueAt,
    progress: roundDecimal(Math.min(1, Math.max(0, 1 - remainingShare)), 3),
    ...text,
    accessibilityLabel: `${text.summary}. ${text.dueLine}. ${text.footer}.`,
  };
}

/** One entry for each midnight and each due time, from the start of `today` to the horizon. */
export function buildSnapshotEntries(source: TimelineSource, today: LocalDate): SnapshotEntry[] {
  return Array.from({ length: SNAPSHOT_HORIZON_DAYS }, (_, dayIndex) => {
    const midnightEntry = buildEntry(source, getStartOfDay(addCalendarDays(today, dayIndex)));
    return midnightEntry.phase === 'shotDay'
      ? [midnightEntry, buildEntry(source, midnightEntry.dueAt)]
      : [midnightEntry];
  }).flat();
}
