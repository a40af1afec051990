import { CommandError, PlusRequiredError } from '@/core/commands/command';
import { StorageWriteError } from '@/db/errors';
import { strings } from '@/i18n/strings';

/** What to tell the user about a rejected command or a failed service call. */
export function describeError(error: unknown): string {
  if (error instanceof PlusRequiredError && error.feature === 'injectionSites')
    return strings.errors.siteNeedsPlus;
  if (error instanceof CommandError) return strings.errors.commands[error.code];
  return error instanceof StorageWriteError
    ? strings.errors.writeFailed
    : strings.errors.unexpected;
}
