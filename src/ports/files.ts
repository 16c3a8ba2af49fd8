export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface ExportFile {
  append(text: string): Promise<void>;
  /** Opens the share sheet for the finished file. */
  share(): Promise<void>;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates an empty file in the export cache, replacing one of the same name. */
  createExport(name: string, mimeType: string): Promise<ExportFile>;
  deleteExports(): Promise<void>;
}
