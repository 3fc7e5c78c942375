/**
 * Files on the device. A `relativePath` is below the app's document directory,
 * whose absolute path changes between launches. Failures reject with `FileError`.
 */
export interface FileStorageService {
  resolveUri(relativePath: string): string;
  /** Resolves with null when no file exists at `uri`. */
  getSizeBytes(uri: string): Promise<number | null>;
  readLeadingBytes(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Decodes the file as UTF-8. An invalid sequence becomes U+FFFD. */
  readText(uri: string): Promise<string>;
  /** Moves a temporary file, creating directories and replacing the destination. */
  storeFile(temporaryUri: string, relativePath: string): Promise<void>;
  /** Lists the relative paths of a directory's files. A missing directory has none. */
  listFiles(relativePath: string): Promise<string[]>;
  /** Removes a file or a directory tree. A missing one is not an error. */
  removeFile(uri: string): Promise<void>;
  /** Removes what pickers, image conversion, exports and sharing left in temporary directories. */
  clearTemporaryFiles(): Promise<void>;
}
