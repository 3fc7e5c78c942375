export interface PickedFile {
  /** The URI of a temporary copy with the original bytes. The caller moves or removes it. */
  uri: string;
  /** Null for a camera or library image. */
  fileName: string | null;
}

/** A cancelled picker resolves with no files. A failure rejects with `FileError`. */
export interface PickerService {
  /**
   * An image that could not be fetched has no file at its `uri`. Android ignores
   * `maxCount` where the system photo picker is missing.
   */
  pickImages(maxCount: number): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[]>;
  /** Picks one PDF or image from the device's files. */
  pickDocument(): Promise<PickedFile[]>;
  /** Picks one CSV, text or workbook file. */
  pickSpreadsheet(): Promise<PickedFile[]>;
}
