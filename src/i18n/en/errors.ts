import type { CommandErrorCode } from '@/core/commands/command';

export const errors = {
  notSavedTitle: 'Not saved',
  actionFailedTitle: 'That did not work',
  writeFailed:
    'Your phone could not store this, and your log is unchanged. Check that it has free space, then try again.',
  unexpected: 'Something unexpected went wrong. Your log is unchanged. Please try again.',
  siteNeedsPlus: 'This injection site needs Plus. Choose Left abdomen to save the shot.',
  commands: {
    recordNotFound: 'This is no longer in your log.',
    invalidValue: 'One of the values is not valid. Check them and try again.',
    futureDate: 'This is in the future. Choose now or an earlier time.',
    doseAlreadyTaken: 'That dose has already been logged.',
    duplicateName: 'You already have one with this name. Choose another name.',
    medicationReadOnly: 'This medication is read-only without Plus.',
    plusRequired: 'This needs Plus.',
    undoExpired: 'Not undone: your log has changed since.',
  } satisfies Record<CommandErrorCode, string>,
};
