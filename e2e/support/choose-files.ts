import type {Locator, Page} from '@playwright/test';
import {PDFDocument} from 'pdf-lib';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function buildPdfFile(name: string): Promise<ChosenFile> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(name, {x: 60, y: 760});
  const buffer = Buffer.from(await pdf.save());
  return {name, mimeType: 'application/pdf', buffer};
}

/** Clicks `button` and answers the picker that it opens. */
export async function chooseFiles(
  page: Page,
  button: Locator,
  files: ChosenFile[],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(files);
}
