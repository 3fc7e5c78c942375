import {strFromU8} from 'fflate';
import type {PaperSize, PrintService} from '../../services/print-service';
import {buildFileBytes} from './file-content';
import type {FakeFileStorage} from './file-storage';

export interface PrintedDocument {
  html: string;
  paperSize: PaperSize;
  /** The URI that `printToPdf` returned. The file has a PDF header and no pages. */
  uri: string;
}

export interface FakePrinting extends PrintService {
  listPrintedDocuments(): PrintedDocument[];
}

export function createFakePrinting(fileStorage: FakeFileStorage): FakePrinting {
  const documents: PrintedDocument[] = [];
  return {
    async encodeImage(uri) {
      const base64 = btoa(strFromU8(fileStorage.readBytes(uri), true));
      return `data:image/jpeg;base64,${base64}`;
    },
    async printToPdf(html, paperSize) {
      const uri = fileStorage.writeTemporaryFile(
        buildFileBytes('application/pdf'),
      );
      documents.push({html, paperSize, uri});
      return uri;
    },
    listPrintedDocuments: () => [...documents],
  };
}
