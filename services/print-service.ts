export type PaperSize = 'a4' | 'letter';

export interface PrintService {
  /** Returns a local JPEG as a data URI, because printed HTML cannot load files on iOS. */
  encodeImage(uri: string): Promise<string>;
  /** Resolves with the URI of a temporary PDF file. Rejects with `FileError`. */
  printToPdf(html: string, paperSize: PaperSize): Promise<string>;
}
