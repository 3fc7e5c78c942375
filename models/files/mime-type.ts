import type {MimeType} from '../records';

/** The number of leading bytes that `detectMimeType` needs. */
export const SIGNATURE_BYTE_COUNT = 12;

// Each character stands for one byte.
const SIGNATURES: readonly {mime: MimeType; pattern: RegExp}[] = [
  // Some generators write a line feed or a byte order mark first.
  {mime: 'application/pdf', pattern: /^(\n|\xef\xbb\xbf)?%PDF-/},
  {mime: 'image/jpeg', pattern: /^\xff\xd8\xff/},
  {mime: 'image/png', pattern: /^\x89PNG\r\n/},
  {mime: 'image/heic', pattern: /^[^]{4}ftyp(hei[cmsx]|hev[cx]|mif1|msf1)/},
];

/** Returns null for content of an unsupported type. */
export function detectMimeType(leadingBytes: Uint8Array): MimeType | null {
  const header = String.fromCharCode(...leadingBytes);
  return SIGNATURES.find(({pattern}) => pattern.test(header))?.mime ?? null;
}
