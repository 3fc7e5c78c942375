import type {SamplePage} from './sample-content';

// A4, in points.
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;

const MARGIN = 56;
const VALUE_X = 270;
const FIRST_ROW_Y = 220;
const ROW_HEIGHT = 38;

/** Red, green and blue, each from 0 to 1. */
export type Color = [number, number, number];

const NAVY: Color = [0.08, 0.2, 0.33];
const GREY: Color = [0.38, 0.43, 0.48];
const LIGHT_GREY: Color = [0.84, 0.86, 0.88];
const WHITE: Color = [1, 1, 1];

/** Coordinates start at the top left. A text's `y` is its baseline. */
export interface PageLayout {
  boxes: {x: number; y: number; width: number; height: number; color: Color}[];
  texts: {x: number; y: number; size: number; color: Color; text: string}[];
}

export function buildPageLayout({issuer, title, rows}: SamplePage): PageLayout {
  const footer = 'Sample document. It has no legal effect.';
  const layout: PageLayout = {
    boxes: [{x: 0, y: 0, width: PAGE_WIDTH, height: 96, color: NAVY}],
    texts: [
      {x: MARGIN, y: 56, size: 20, color: WHITE, text: issuer},
      {x: MARGIN, y: 164, size: 26, color: NAVY, text: title},
      {x: MARGIN, y: PAGE_HEIGHT - MARGIN, size: 10, color: GREY, text: footer},
    ],
  };
  rows.forEach(([label, value], rowIndex) => {
    const y = FIRST_ROW_Y + rowIndex * ROW_HEIGHT;
    layout.texts.push(
      {x: MARGIN, y, size: 13, color: GREY, text: label},
      {x: VALUE_X, y, size: 13, color: NAVY, text: value},
    );
    layout.boxes.push({
      x: MARGIN,
      y: y + 14,
      width: PAGE_WIDTH - 2 * MARGIN,
      height: 1,
      color: LIGHT_GREY,
    });
  });
  return layout;
}
