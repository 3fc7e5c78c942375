/**
 * `path` is the entry's name in the archive, with `/` between directories.
 * `buildText` runs when its entry is written, so screens render between entries.
 */
export type ArchiveEntry =
  {path: string; buildText: () => string} | {path: string; sourceUri: string};

export interface ZipRequest {
  fileName: string;
  entries: ArchiveEntry[];
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ArchiveService {
  /**
   * Resolves with the URI of a temporary ZIP file. After a failure or an
   * abort, it rejects with `FileError` and leaves no file.
   */
  createZip(request: ZipRequest): Promise<string>;
}
