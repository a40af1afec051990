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
      'Part of the stored log is damaged. Nothing has been changed or deleted. Share the raw data to keep a copy. To start again from an export, reinstall the app and choose Restore a backup.',
    newerVersion:
      'A newer version of Injection Diary wrote this log. Update the app to open it. Nothing has been changed or deleted.',
  } satisfies Record<ReadFailure, string>,
  renderFailedTitle: 'This screen ran into a problem',
  renderFailedMessage: 'Everything you saved is still in your log.',
  shareRawData: 'Share raw data',
};
