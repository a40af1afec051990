import type { Route } from '@/core/model';
import { formatCount } from '../text';
import { terms } from './terms';

export const totals = {
  period: 'Period',
  periods: {
    week: 'This week',
    month: 'This month',
    year: 'This year',
    all: 'All time',
    custom: 'Choose dates',
  },
  from: 'From',
  to: 'To',
  counts: (takenCount: number, skippedCount: number) =>
    `${takenCount} taken, ${skippedCount} skipped`,
  count: (route: Route, count: number) => formatCount(count, terms.shotNoun[route]),
  countSince: (route: Route, count: number, date: string) =>
    `${formatCount(count, terms.shotNoun[route])} since ${date}`,
  inTotal: (total: string) => `${total} in total`,
  showMoreDoses: 'Show more doses',
  doseHistory: 'Dose history',
  showEarlier: 'Show earlier',
  stepsSummary: (stepCount: number, firstDose: string, latestDose: string) =>
    `Chart of logged doses: ${formatCount(stepCount, 'step')}, first ${firstDose}, latest ${latestDose}.`,
};
