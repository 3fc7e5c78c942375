import {PDFDocument, rgb} from 'pdf-lib';
import {buildPageLayout, PAGE_HEIGHT, PAGE_WIDTH} from './page-layout';
import type {SamplePage} from './sample-content';

export async function drawPdf(pages: SamplePage[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({updateMetadata: false});
  for (const {boxes, texts} of pages.map(buildPageLayout)) {
    const page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    // PDF coordinates start at the bottom left.
    for (const {y, color, ...box} of boxes) {
      const bottom = PAGE_HEIGHT - y - box.height;
      page.drawRectangle({...box, y: bottom, color: rgb(...color)});
    }
    for (const {x, y, size, color, text} of texts) {
      page.drawText(text, {x, y: PAGE_HEIGHT - y, size, color: rgb(...color)});
    }
  }
  return pdf.save();
}
