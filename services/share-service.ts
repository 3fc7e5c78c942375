export interface SharedFile {
  uri: string;
  /** The name that the recipient sees, with its extension and no path separator. */
  fileName: string;
  mime: string;
}

export interface ShareService {
  /** Opens the share sheet. Cancelling is not an error. */
  shareFile(file: SharedFile): Promise<void>;
}
