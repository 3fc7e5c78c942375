import {cleanText} from '../field-schemas';
import {EXTENSION_BY_MIME_TYPE} from '../local-file';
import type {MimeType} from '../records';

const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;
// File systems allow 255 bytes, and a UTF-16 code unit takes up to three.
const MAX_BASE_NAME_LENGTH = 80;

/** Never leaves half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return cleanText(text.slice(0, maxLength));
}

/** Turns a user's text into a file name that every platform accepts. */
export function buildFileName(title: string, extension: string): string {
  const baseName = title
    .replace(RESERVED_CHARACTERS, '-')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH) || '_'}.${extension}`;
}

/** Removes the extension of a supported type, and keeps any other dot. */
export function removeExtension(fileName: string): string {
  return fileName.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, '');
}

/** A long title is shortened before `pageNumber`, so that pages keep distinct names. */
export function buildSharedFileName(
  title: string,
  mime: MimeType,
  pageNumber: number | null,
): string {
  const suffix = pageNumber === null ? '' : ` (${pageNumber})`;
  const stem = truncateText(
    removeExtension(title),
    MAX_BASE_NAME_LENGTH - suffix.length,
  );
  return buildFileName(stem + suffix, EXTENSION_BY_MIME_TYPE[mime]);
}
