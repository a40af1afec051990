import { formatCount } from '../text';

export const report = {
  title: 'Treatment log summary',
  createdOn: (date: string) => `Exported ${date}`,
  disclaimer:
    'Entries are the patient’s own, and may be incomplete. Injection Diary is independent of any drug maker.',
  pageNumber: (number: number, count: number) => `${number} of ${count}`,
  nothingLogged: 'None logged in this period.',

  medications: 'Medications and dose steps',
  currentSchedule: (dose: string, schedule: string) => `Now set to ${dose} · ${schedule}`,
  archived: 'Archived, with no current schedule',
  total: 'Total',
  stepTotal: (count: number, total: string) => `${formatCount(count, 'dose')} = ${total}`,
  earlierSteps: (count: number) => `${count} earlier steps`,
  until: (date: string) => `until ${date}`,

  weight: 'Weight',
  fromTo: (values: readonly string[]) => values.join(' to '),
  bandLegend: (names: readonly string[]) => `Shaded: logged doses of ${names.join(', then ')}`,
  bmi: (values: string) => `BMI ${values}`,

  sideEffects: 'Side effects',
  severityScale: 'Severity from 1 (very mild) to 5 (very severe)',
  sideEffectColumns: ['Type', 'Times', 'Mean', 'Worst', 'Latest'],

  shots: 'Shots and doses',
  newestFirst: 'newest first',
  shotColumns: ['Date', 'Time', 'Medication', 'Dose', 'Site', 'Status'],
  taken: 'Taken',
  takenFor: (dueDate: string) => `Taken, due ${dueDate}`,
  skipped: 'Skipped',
  extra: 'Taken, extra',
};
