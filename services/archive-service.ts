/** `path` is the entry's name in the archive, with `/` between directories. */
export type ArchiveEntry =
  {path: string; text: string} | {path: string; sourceUri: string};

export interface ZipRequest {
  fileName: string;
  entries: ArchiveEntry[];
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ArchiveService {
  /** Resolves with the URI of a temporary ZIP file. Rejects with `FileError`. */
  createZip(request: ZipRequest): Promise<string>;
}
