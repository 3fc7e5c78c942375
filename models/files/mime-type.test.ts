import {detectMimeType} from './mime-type';

function encodeLatin1(text: string) {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

it.each([
  ['a PDF', '%PDF-1.7\n', 'application/pdf'],
  ['a PDF after a byte order mark', '\xef\xbb\xbf%PDF-1.4', 'application/pdf'],
  ['a JPEG with EXIF', '\xff\xd8\xff\xe1\0\x16Exif', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1a\n', 'image/png'],
  ['a HEIC image', '\0\0\0\x18ftypheic', 'image/heic'],
  ['a HEIF image', '\0\0\0\x18ftypmif1', 'image/heic'],
  ['a GIF', 'GIF89a', null],
  ['an MP4 video', '\0\0\0\x18ftypmp42', null],
  ['an HTML error page', '<!DOCTYPE ht', null],
  ['a truncated signature', '%PD', null],
])('detects the type of %s', (_name, header, expected) => {
  expect(detectMimeType(encodeLatin1(header))).toBe(expected);
});
