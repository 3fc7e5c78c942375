export interface ImageService {
  /**
   * Re-encodes an image without its metadata, scaled down to `maxEdgePx`.
   * Resolves with the URI of a temporary file. Rejects with `FileError`.
   */
  convertToJpeg(uri: string, maxEdgePx: number): Promise<string>;
  /** Clears the memory and disk caches of `ImageView`. */
  clearCaches(): Promise<void>;
}
