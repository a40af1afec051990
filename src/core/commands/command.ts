import type { Instant } from '../calendar';
import type { DiaryChange } from '../change';
import type { Diary } from '../model';
import type { PlusFeature } from '../tiers';

export interface CommandContext {
  readonly diary: Diary;
  readonly now: Instant;
  readonly createId: () => string;
}

/** A pure function from the diary to a change. It throws `CommandError` if a rule forbids it. */
export type Command = (context: CommandContext) => DiaryChange;

export type CommandErrorCode =
  | 'recordNotFound'
  | 'invalidValue'
  | 'futureDate'
  | 'doseAlreadyTaken'
  | 'duplicateName'
  | 'medicationReadOnly'
  | 'plusRequired'
  | 'undoExpired';

export class CommandError extends Error {
  override readonly name: string = 'CommandError';
  readonly code: CommandErrorCode;

  constructor(code: CommandErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export class PlusRequiredError extends CommandError {
  readonly feature: PlusFeature;

  constructor(feature: PlusFeature) {
    super('plusRequired', `feature "${feature}" requires Plus`);
    this.feature = feature;
  }
}
