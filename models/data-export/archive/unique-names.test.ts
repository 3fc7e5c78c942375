import fc from 'fast-check';
import {buildPathSegment, createNameAllocator} from './unique-names';

describe('buildPathSegment', () => {
  it.each([
    ['Försäkring Ø 100%', 'Försäkring Ø 100%'],
    ['S/Y Lark: "II"?', 'S-Y Lark- -II--'],
    ['../../photos', '-..-photos'],
    ['..', '_'],
    ['Lark Jr.', 'Lark Jr'],
    ['Oil\tand\u0007filter', 'Oil and filter'],
    ['Aux', 'Aux_'],
    ['Aux. engine', 'Aux_. engine'],
    ['Auxiliary', 'Auxiliary'],
  ])('converts %j to %j', (text, expected) => {
    expect(buildPathSegment(text)).toBe(expected);
  });

  it('gives one portable segment for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({unit: 'binary', minLength: 90})),
        text => {
          const segment = buildPathSegment(text);

          expect(segment).not.toMatch(/^$|^[. ]|[. ]$|[/\\:*?"<>|\p{Cc}]/u);
          expect(
            Buffer.byteLength(`${segment} (9999).heic`),
          ).toBeLessThanOrEqual(255);
        },
      ),
      {seed: 7},
    );
  });
});

describe('createNameAllocator', () => {
  function allocateNames(stems: string[]) {
    const allocateName = createNameAllocator();
    return stems.map(stem => allocateName(stem, '.jpg'));
  }

  it('numbers a repeated name before its suffix', () => {
    expect(allocateNames(['Oil', 'Oil', 'Oil'])).toEqual([
      'Oil.jpg',
      'Oil (2).jpg',
      'Oil (3).jpg',
    ]);
  });

  it('treats names that differ in case as equal', () => {
    expect(allocateNames(['Oil', 'OIL'])).toEqual(['Oil.jpg', 'OIL (2).jpg']);
  });

  it('treats composed and decomposed letters as equal', () => {
    expect(allocateNames(['\u00d6l', 'O\u0308l'])).toEqual([
      '\u00d6l.jpg',
      'O\u0308l (2).jpg',
    ]);
  });

  it('skips a number that another name already has', () => {
    expect(allocateNames(['Oil (2)', 'Oil', 'Oil'])).toEqual([
      'Oil (2).jpg',
      'Oil.jpg',
      'Oil (3).jpg',
    ]);
  });
});
