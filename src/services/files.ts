export interface TextFile {
  readonly name: string;
  readonly mimeType: 'application/json' | 'text/csv';
  readonly text: string;
}

export interface PrintableDocument {
  /** Ends in ".pdf". */
  readonly name: string;
  readonly html: string;
  readonly paperSize: 'a4' | 'letter';
  /** Equal to the `@page` margin in `html`, which iOS ignores. */
  readonly marginPoints: number;
}

export interface PickedFile {
  readonly sizeBytes: number;
  readText(): Promise<string>;
}

/** The share calls resolve the same way whether the user shared or cancelled. */
export interface Files {
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(document: PrintableDocument): Promise<void>;
  /** Null if the user cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes cached exports and copies of picked files. */
  clearCache(): Promise<void>;
}
