import {strFromU8, strToU8} from 'fflate';
import type {MimeType} from '../../models/records';

// One Latin-1 character for each byte.
const FILE_HEADERS: Record<MimeType, string> = {
  'application/pdf': '%PDF-1.4\n',
  'image/jpeg': '\xff\xd8\xff\xe0\0\x10JFIF\0',
  'image/png': '\x89PNG\r\n\x1a\n',
  'image/heic': '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
};

/** Builds content that starts like a file of type `mime`, padded with zeros. */
export function buildFileBytes(mime: MimeType, sizeBytes = 1024): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(strToU8(FILE_HEADERS[mime], true));
  return bytes;
}

/** Independent of the app's own detection, so that a fault there shows in tests. */
export function sniffMimeType(bytes: Uint8Array): MimeType | null {
  const header = strFromU8(bytes.subarray(0, 12), true);
  if (header.startsWith('%PDF-')) {
    return 'application/pdf';
  }
  if (header.startsWith('\xff\xd8\xff')) {
    return 'image/jpeg';
  }
  if (header.startsWith('\x89PNG')) {
    return 'image/png';
  }
  return /ftyp(heic|heix|mif1)$/.test(header) ? 'image/heic' : null;
}
