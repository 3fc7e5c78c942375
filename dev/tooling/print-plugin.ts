import {json} from 'node:stream/consumers';
import type {Connect, Plugin} from 'vite';
import type {PaperSize} from '../../services/print-service';
import {PRINT_PATH} from '../preview/routes';
import {getChromiumLaunchOptions} from './chromium';

interface PrintRequest {
  html: string;
  paperSize: PaperSize;
}

/** Serves `PUT /print`, because a page cannot print HTML to a PDF file by itself. */
export function createPrintPlugin(): Plugin {
  return {
    name: 'hullkeep-print',
    configureServer: addPrintRoute,
    configurePreviewServer: addPrintRoute,
  };
}

function addPrintRoute({middlewares}: {middlewares: Connect.Server}): void {
  middlewares.use(PRINT_PATH, async (request, response, next) => {
    // Unlike POST, another site cannot send PUT without a CORS preflight.
    if (request.method !== 'PUT') {
      return next();
    }
    try {
      const pdf = await printToPdf((await json(request)) as PrintRequest);
      response.setHeader('Content-Type', 'application/pdf').end(pdf);
    } catch (error) {
      next(error);
    }
  });
}

async function printToPdf({html, paperSize}: PrintRequest): Promise<Buffer> {
  const {chromium} = await import('@playwright/test');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({format: paperSize, printBackground: true});
  } finally {
    await browser.close();
  }
}
