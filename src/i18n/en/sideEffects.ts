import type { Route } from '@/core/model';
import { formatCount } from '../text';
import { terms } from './terms';

const dayLabels = ['0', '1', '2', '3', '4', '5', '6', '7+'];

export const sideEffects = {
  title: 'Side effects',
  noun: 'side effect',
  log: 'Log Side Effect',
  logDetail: 'What it was and how strong',
  edit: 'Edit Side Effect',
  saved: 'Side effect logged',
  type: 'Side effect',
  typeRequired: 'Choose a side effect.',
  yourOwn: '+ Your own',
  severity: 'Severity',
  severityRequired: 'Choose a severity from 1 to 5.',
  mildest: 'Very mild',
  severest: 'Very severe',
  outOfFive: (severity: number) => `${severity} of 5`,
  thisWeek: 'this week',
  last: (name: string, severity: number) => `Last: ${name}, ${severity}\u00a0of\u00a05`,
  link: (route: Route) => `Link to a ${terms.shotNoun[route]}`,
  noLink: 'No link',
  afterShot: (route: Route, day: string) => `After the ${terms.shotNoun[route]} on ${day}`,
  summaryTitle: 'What you logged',
  daysAfter: (route: Route) => `Days after a ${terms.shotNoun[route]}`,
  dayLabels,
  frequency: (count: number, averageSeverity: string) =>
    `${formatCount(count, 'time')} · average\u00a0${averageSeverity}`,
  spokenDays: (route: Route, countsByDay: readonly number[]) =>
    countsByDay
      .flatMap((count, index) =>
        count === 0 ? [] : `${count} on day ${dayLabels[index]} after a ${terms.shotNoun[route]}.`,
      )
      .join(' '),
  showAll: (typeCount: number) => `Show all ${typeCount}`,
  empty: {
    title: 'No side effects logged',
    message: 'If you notice one, log it here to see how often and when it comes.',
  },
};
