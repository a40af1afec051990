import type { Frequency, Route } from '@/core/model';
import { formatCount } from '../text';
import { terms } from './terms';

const { shotNoun } = terms;

export const medications = {
  emptyTitle: 'Add your first medication',
  noneActiveTitle: 'No active medication',
  emptyMessage: 'Set its dose and schedule, and the countdown and reminders start from there.',
  noneActiveMessage: 'Add one, or resume an archived one from its page under Medications.',
  add: 'Add medication',
  addDetail: 'Set one up to log shots',
  addedMessage: (name: string) => `${name} added`,
  edit: 'Edit medication',
  editDetail: 'Dose, schedule and reminders',
  switch: 'Switch medication',
  switchDetail: 'Archive this one and set up another',
  switchSubtitle: (name: string) => `${name} will be archived with its history.`,
  archive: 'Archive',
  archiveDetail: 'Stop its reminders and keep its history',
  archived: 'Archived',
  archivedMessage: (name: string) => `${name} archived`,
  resume: 'Resume',
  resumeDetail: 'Start its schedule and reminders again',
  resumedMessage: (name: string) => `${name} resumed`,
  delete: 'Delete medication',
  deleteQuestion: (name: string) => `Delete ${name}?`,
  deleteDetail: (entryCount: number) =>
    entryCount === 0
      ? 'Nothing has been logged for it.'
      : `This also deletes its ${formatCount(entryCount, 'entry', 'entries')}.`,
  deletedMessage: (name: string) => `${name} deleted`,
  keepOrDelete: (route: Route) =>
    `Its reminders stop either way. If you keep its ${shotNoun[route]}s, it moves to Archived so that they keep their name.`,
  keepShots: (route: Route) => `Keep its ${shotNoun[route]}s`,
  deleteShots: (route: Route) => `Delete its ${shotNoun[route]}s too`,
  maintenance: 'Maintenance',
  readOnly: 'Read-only',
  readOnlyReasons: {
    multipleMedications:
      'Without Plus you can log one medication. This one keeps its history and reminders.',
    customMedications:
      'Logging a custom medication needs Plus. It keeps its history and reminders.',
  },
  makeWritable: 'Log this one instead',
  search: 'Search by name or ingredient',
  noMatch: (query: string) => `Nothing on the list matches “${query}”.`,
  custom: 'Custom',
  customDetail: 'A medication that is not listed',
  trademarkNote: 'Product names belong to their makers. Injection Diary is independent of them.',
  productDetail: (ingredient: string | undefined, route: Route) =>
    `${ingredient ?? 'custom'} · ${route}`,
  route: 'Route',
  dose: 'Dose, as prescribed',
  unit: 'Unit',
  schedule: 'Schedule',
  frequency: 'Frequency',
  frequencies: { weekly: 'Weekly', daily: 'Daily', everyNDays: 'Every N days' } satisfies Record<
    Frequency,
    string
  >,
  weekday: 'Day of the week',
  interval: 'Days between doses',
  intervalUnit: 'days',
  timeOfDay: 'Time of day',
  startDate: 'Start date',
  firstDue: (route: Route, dateTime: string) => `First ${shotNoun[route]} due ${dateTime}`,
  restartHint: 'You choose the first date when you save',
  restartTitle: 'Which date comes first?',
  restartMessage: (schedule: string) => `Your new schedule: ${schedule}.`,
  daysAfterLast: (route: Route, dayCount: number) =>
    `${formatCount(dayCount, 'day')} after your last ${shotNoun[route]}`,
  namesOffer: {
    title: 'Show names on reminders?',
    message:
      'With two medications, the name and dose tell their reminders apart. They also appear on lock screen widgets, where others may see them.',
    accept: 'Show names and doses',
    cancelLabel: 'Keep them hidden',
  },
};
