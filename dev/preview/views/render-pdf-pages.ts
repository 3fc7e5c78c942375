import {
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

const PIXELS_PER_POINT = 2;

GlobalWorkerOptions.workerSrc = workerUrl;

export async function renderPdfPages(
  bytes: Uint8Array,
): Promise<HTMLCanvasElement[]> {
  // PDF.js transfers the buffer to its worker, so it gets a copy.
  const loadingTask = getDocument({data: bytes.slice()});
  try {
    const pdf = await loadingTask.promise;
    const canvases: HTMLCanvasElement[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({scale: PIXELS_PER_POINT});
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({canvas, viewport}).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}
