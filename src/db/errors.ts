export type ReadFailure = 'unreadable' | 'damaged' | 'newerVersion';

export class StorageReadError extends Error {
  override readonly name = 'StorageReadError';
  readonly failure: ReadFailure;

  constructor(failure: ReadFailure, message: string, cause?: unknown) {
    super(message, { cause });
    this.failure = failure;
  }
}

export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
}
