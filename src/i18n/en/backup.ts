import type { RecordCounts } from '@/core/backup/importSummary';
import type { CollectionName } from '@/core/model';
import { formatCount, joinDetails } from '../text';

const formatEntryCount = (count: number) => formatCount(count, 'entry', 'entries');

export const backup = {
  collections: {
    medications: 'Medications',
    shots: 'Shots and doses',
    weights: 'Weights',
    sideEffects: 'Side effects',
    metrics: 'Custom metrics',
    metricEntries: 'Metric entries',
    nutrition: 'Nutrition entries',
  } satisfies Record<CollectionName, string>,
  percent: (percent: number) => `${percent}%`,

  export: {
    preparing: 'Preparing your file',
    failedTitle: 'Not exported',
    privacyNote:
      'Exports are not encrypted, so keep them somewhere private. They go only where you send them.',
    json: {
      title: 'Backup',
      detail: 'Your whole log, to restore on any phone',
      action: 'Export JSON',
      lastExported: (time: string) => `Last exported: ${time}`,
    },
    csv: {
      title: 'Spreadsheet',
      detail: 'Every entry, for Excel, Numbers or Sheets',
      action: 'Export CSV',
    },
    pdf: {
      title: 'Prescriber summary',
      detail: 'Doses, weight and side effects',
      action: 'Export PDF',
    },
    periods: {
      month: '1 month',
      quarter: '3 months',
      year: '1 year',
      all: 'All time',
      custom: 'Choose dates',
    },
  },

  import: {
    promptTitle: 'Restore a backup',
    promptMessage:
      'Choose a JSON file exported from Injection Diary. It is added to your log. Where both have the same entry, the file’s version is kept.',
    chooseFile: 'Choose file',
    importing: 'Importing your backup',
    failedTitle: 'Nothing was imported',
    doneTitle: 'Backup imported',
    countLabels: { added: 'added', updated: 'updated', unchanged: 'unchanged' },
    counts: ({ added, updated, unchanged }: RecordCounts) =>
      joinDetails(
        added > 0 && `${added} added`,
        updated > 0 && `${updated} updated`,
        unchanged > 0 && `${unchanged} unchanged`,
      ) || 'None added',
    changedTitle: (name: string) => `The file changed ${name}`,
    changedMessage: (before: string, after: string) =>
      before === after
        ? 'Its start or first due date changed.'
        : `Before: ${before}\nNow: ${after}`,
    duplicateTitle: (name: string) => `Which ${name} stays active?`,
    duplicateMessage:
      'It is now in your log more than once, with reminders for each. The one you do not choose is archived with its history.',
    duplicateDetail: (setupDate: string, lastLogged: string | undefined) =>
      `Set up ${setupDate}\n${lastLogged ? `Last logged ${lastLogged}` : 'Nothing logged'}`,
    duplicateArchived: 'Duplicate archived',
    keep: 'Keep',
    keepAll: (count: number) => (count === 2 ? 'Keep both active' : 'Keep all active'),
    healthSyncHeading: 'Health sync was on in this backup',
    notices: {
      readOnly: (names: readonly string[]) => ({
        title: 'Read-only without Plus',
        message: `${names.join(', ')}. The history is all here.`,
      }),
      unlisted: (names: readonly string[]) => ({
        title: 'Imported as custom',
        message: `Not in this app’s list of medications: ${names.join(', ')}.`,
      }),
      future: (count: number) => ({
        title: `${formatEntryCount(count)} dated in the future`,
        message:
          'Check this phone’s date, and the top of History. A shot dated in the future moves the next due date.',
      }),
      duplicateDoses: (count: number) => ({
        title: `${formatCount(count, 'dose')} logged more than once`,
        message: 'Every entry was kept and counts in your totals. Check History for copies.',
      }),
      unlinked: (count: number) => ({
        title: `${formatEntryCount(count)} imported without a link`,
        message: 'The linked shot is in neither the file nor your log.',
      }),
      omittedWeights: (count: number) => ({
        title: `${formatCount(count, 'synced weight')} left out`,
        message: 'A synced weight is kept only once, and stays deleted if you deleted it.',
      }),
    },
  },

  deleteAll: {
    subtitle: 'This erases your log, settings and reminders from this phone.',
    contentsHeading: 'In your log',
    exportHeading: 'Export first, if you may want it back',
    keptNote:
      'Your Plus subscription, your health store and files that you have already shared are not touched.',
    question: 'Delete all data?',
    detail:
      'This cannot be undone. If you exported a backup, check that it arrived before you delete.',
    cacheFailed: 'Your log is deleted. Reopen the app to remove its temporary export files.',
  },
};
