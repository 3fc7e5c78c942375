import {buildFileName, buildSharedFileName, removeExtension} from './file-name';

it.each([
  ['Försäkring Ø 100%', 'Försäkring Ø 100%.pdf'],
  ['Policy 2026/27: hull', 'Policy 2026-27- hull.pdf'],
  ['../secret', '-secret.pdf'],
  ['Two\nlines', 'Two lines.pdf'],
  ['...', '_.pdf'],
])('names the file for the title %j', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});

it('does not split a surrogate pair when it shortens a title', () => {
  expect(buildFileName(`${'a'.repeat(79)}🚤`, 'pdf')).toBe(
    `${'a'.repeat(79)}.pdf`,
  );
});

it.each([
  ['Scan.JPEG', 'Scan'],
  ['Policy no. 4.2', 'Policy no. 4.2'],
])('removes only a known extension from %j', (fileName, expected) => {
  expect(removeExtension(fileName)).toBe(expected);
});

it('keeps the page number after a title of the maximum length', () => {
  expect(buildSharedFileName('a'.repeat(80), 'image/jpeg', 2)).toBe(
    `${'a'.repeat(76)} (2).jpg`,
  );
});
