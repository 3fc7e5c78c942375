export interface PickedFile {
  /** The URI of a temporary copy with the original bytes. The caller moves or removes it. */
  uri: string;
  /** Null for a camera or library image. */
  fileName: string | null;
}

/** A cancelled picker resolves with no files. A failure rejects with `FileError`. */
export interface PickerService {
  pickImages(maxCount: number): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[]>;
  /** Picks one PDF or image from the device's files. */
  pickDocument(): Promise<PickedFile[]>;
  /** Picks one CSV, text or workbook file. */
  pickSpreadsheet(): Promise<PickedFile[]>;
}
