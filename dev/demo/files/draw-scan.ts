import {
  buildPageLayout,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Color,
} from './page-layout';
import type {SamplePage} from './sample-content';

export const SCAN_SIZE = {width: 960, height: 1320};

/** Draws a page as photographed on a table. */
export function drawScan(
  context: OffscreenCanvasRenderingContext2D,
  page: SamplePage,
): void {
  context.fillStyle = '#6b5440';
  context.fillRect(0, 0, SCAN_SIZE.width, SCAN_SIZE.height);
  context.translate(42, 22);
  context.rotate(0.014);
  context.scale(1.5, 1.5);
  context.fillStyle = '#f7f3ea';
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);

  const {boxes, texts} = buildPageLayout(page);
  for (const {x, y, width, height, color} of boxes) {
    context.fillStyle = formatColor(color);
    context.fillRect(x, y, width, height);
  }
  for (const {x, y, size, color, text} of texts) {
    context.fillStyle = formatColor(color);
    context.font = `${size}px sans-serif`;
    context.fillText(text, x, y);
  }
}

function formatColor(color: Color): string {
  return `color(srgb ${color.join(' ')})`;
}
