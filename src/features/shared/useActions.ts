import { getChangedCollections, isEmptyChange } from '@/core/change';
import { CommandError, type Command } from '@/core/commands/command';
import { undoChange } from '@/core/commands/undo';
import { useDialog } from '@/design/Dialog';
import { showToast, type Toast } from '@/design/Toast';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { describeError } from './describeError';

export interface CommandRequest {
  readonly command: Command;
  /** Shown with a haptic once the change is saved. */
  readonly confirmation?: string;
  /** Offers Undo with the confirmation. True by default. */
  readonly canUndo?: boolean;
}

export interface DeleteRequest extends CommandRequest {
  readonly question: string;
  /** Identifies what will be deleted. */
  readonly detail: string;
}

/** Runs what the user asked for and shows the outcome. Only `saveCommand` rejects. */
export function useActions() {
  const { executeCommand, services } = useRuntime();
  const showDialog = useDialog();

  /** Logs `error` unless it is a rule's refusal, and returns its message for the user. */
  function reportError(error: unknown): string {
    if (!(error instanceof CommandError)) services.logError(error);
    return describeError(error);
  }

  // Reports through a toast, because the screen that saved may have closed.
  function runUndo(undoCommand: Command): Promise<void> {
    return executeCommand(undoCommand).then(
      () => showToast({ message: strings.common.undone }),
      (error: unknown) => showToast({ message: reportError(error), isFailure: true }),
    );
  }

  /** Resolves, once the change is on disk, to the toast that confirms it, if it has one. */
  async function saveCommand({
    command,
    confirmation,
    canUndo = true,
  }: CommandRequest): Promise<Toast | undefined> {
    const { change, diary } = await executeCommand(command);
    if (confirmation === undefined || isEmptyChange(change)) return undefined;
    services.device.playSaveHaptic().catch(services.logError);
    const undoAction = {
      label: strings.common.undo,
      onPress: () => void runUndo(undoChange(change, diary)),
    };
    return {
      message: confirmation,
      action: canUndo && getChangedCollections(change).length > 0 ? undoAction : undefined,
    };
  }

  /** Resolves to false, after an error dialog, if `action` rejects. */
  function runAction(
    action: () => Promise<unknown>,
    failureTitle: string = strings.errors.actionFailedTitle,
  ): Promise<boolean> {
    return action().then(
      () => true,
      async (error: unknown) => {
        await showDialog({
          title: failureTitle,
          message: reportError(error),
          cancelLabel: strings.common.close,
        });
        return false;
      },
    );
  }

  function runCommand(request: CommandRequest): Promise<boolean> {
    return runAction(async () => {
      const toast = await saveCommand(request);
      if (toast) showToast(toast);
    }, strings.errors.notSavedTitle);
  }

  async function confirmAndDelete({
    question,
    detail,
    ...request
  }: DeleteRequest): Promise<boolean> {
    const buttons = [{ value: true, label: strings.common.delete, variant: 'danger' }] as const;
    const isConfirmed = await showDialog({ title: question, message: detail, buttons });
    return isConfirmed === true && runCommand(request);
  }

  return { reportError, saveCommand, runAction, runCommand, confirmAndDelete };
}
