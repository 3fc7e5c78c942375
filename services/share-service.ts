export interface SharedFile {
  uri: string;
  /** The name that the recipient sees, with its extension and no path separator. */
  fileName: string;
  mime: string;
}

export interface ShareService {
  /**
   * Opens one share sheet for all `files`. Cancelling is not an error. The
   * recipient may read a temporary file later, so the caller must not remove it.
   */
  shareFiles(files: readonly SharedFile[]): Promise<void>;
}
