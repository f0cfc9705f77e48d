export interface PickedDocument {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. Rejects when it cannot be read or decoded. */
  readText: () => Promise<string>;
}

export interface DocumentPicker {
  /** Opens the system's file picker. Resolves to `null` when the user cancels. */
  pickCsvDocument: () => Promise<PickedDocument | null>;
}
