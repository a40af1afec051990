import type { CollectionName } from '../model';
import type { FieldRule } from './fieldSchemas';

export type FileProblemKind =
  'tooLarge' | 'empty' | 'csv' | 'pdf' | 'notJson' | 'malformedJson' | 'notBackup';

export interface RecordLocation {
  readonly collection: CollectionName;
  readonly index: number;
  /** Null if the record has no valid id. */
  readonly id: string | null;
}

export interface InvalidField {
  readonly kind: 'invalidField';
  /** Null for a field outside the collections. */
  readonly record: RecordLocation | null;
  /** Null if the record itself is invalid. */
  readonly field: string | null;
  /** Undefined if the field is missing. */
  readonly value: unknown;
  readonly rule: FieldRule;
}

export type BackupProblem =
  | { readonly kind: FileProblemKind }
  | { readonly kind: 'unknownVersion'; readonly version: unknown }
  | { readonly kind: 'duplicateId'; readonly record: RecordLocation; readonly firstIndex: number }
  | InvalidField;

/** A file that cannot be imported. `message` holds no user data, because errors are logged. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`backup rejected: ${problem.kind}`);
    this.problem = problem;
  }
}

export function createFieldError(details: Omit<InvalidField, 'kind'>): BackupError {
  return new BackupError({ kind: 'invalidField', ...details });
}
