import type { ReadFailure } from '@/db/errors';

export const shell = {
  tabs: {
    home: 'Home',
    history: 'History',
    log: 'Log',
    medications: 'Medications',
    settings: 'Settings',
  },
  readFailedTitle: 'Your log could not be opened',
  readFailures: {
    unreadable:
      'Your phone’s storage did not answer. Nothing has been changed or deleted. If trying again does not help, restart your phone.',
    damaged:
      'Part of the stored log is damaged. Nothing has been changed or deleted. You can recover the entries that are still readable, and share the raw data to keep a copy of everything.',
    newerVersion:
      'A newer version of Injection Diary wrote this log. Update the app to open it. Nothing has been changed or deleted.',
  } satisfies Record<ReadFailure, string>,
  renderFailedTitle: 'This screen ran into a problem',
  renderFailedMessage: 'Everything you saved is still in your log.',
  salvage: {
    action: 'Recover entries',
    foundTitle: 'These can still be read',
    foundMessage: (recordCounts: string) =>
      `${recordCounts}\n\nSave them outside this app. Then reinstall it and choose Restore a backup. Damaged entries will be missing, so check your last shot and your next due date afterwards.`,
    export: 'Export as a backup',
    nothingFound: {
      title: 'No entries could be read',
      message:
        'Share the raw data to keep a copy. To start again from an earlier export, reinstall the app and choose Restore a backup.',
    },
  },
  shareRawData: 'Share raw data',
};
