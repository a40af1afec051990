import type { Route } from '@/core/model';
import { capitalizeFirst, formatCount } from '../text';
import { terms } from './terms';

const getSubject = (route: Route) => capitalizeFirst(terms.shotNoun[route]);

export const snapshot = {
  days: (dayCount: number) => formatCount(dayCount, 'day'),
  daysAgo: (dayCount: number) => `${formatCount(dayCount, 'day')} ago`,
  dayUnit: (dayCount: number) => (dayCount === 1 ? 'day' : 'days'),
  due: 'Due',
  todayUnit: 'today',
  since: (time: string) => `Since ${time}`,
  wasDue: (day: string) => `Was due ${day}`,
  next: (day: string) => `Next: ${day}`,
  dueAt: (dateTime: string) => `Due: ${dateTime}`,
  last: (day: string) => `Last: ${day}`,
  noneLogged: 'None logged yet',
  countingSummary: (route: Route, dayCount: number) =>
    `${getSubject(route)} in ${formatCount(dayCount, 'day')}`,
  shotDaySummary: (route: Route, time: string) => `${getSubject(route)} today ${time}`,
  dueSummary: (route: Route) => `${getSubject(route)} due today`,
  notLoggedSummary: (route: Route) => `${getSubject(route)} not logged`,
  noData: { headline: 'No data', detail: 'Open the app' },
  notices: {
    noMedication: {
      headline: 'No schedule',
      detail: 'Add a medication',
      footer: 'Tap to open the app',
      summary: 'Add a medication',
      watchMessage: 'Add a medication in Injection Diary on your iPhone.',
    },
    withoutPlus: {
      headline: 'Widgets',
      detail: 'come with Plus',
      footer: 'Tap to see more',
      summary: 'Comes with Plus',
      watchMessage:
        'The watch companion comes with Plus. Open Injection Diary on your iPhone to see more.',
    },
    expired: {
      headline: 'Out of date',
      detail: 'Open the app',
      footer: 'Tap to update',
      summary: 'Open to update',
      watchMessage: 'Open Injection Diary on your iPhone to update the countdown.',
    },
  },
};
