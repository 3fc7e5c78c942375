import {readFile} from '@dr.pogodin/react-native-fs';
import {printToFileAsync} from 'expo-print';
import type {PaperSize, PrintService} from '../print-service';
import {
  convertUriToPath,
  moveToTemporaryDirectory,
  runFileOperation,
} from './file-system';

const PAGE_SIZES_PT: Record<PaperSize, {width: number; height: number}> = {
  a4: {width: 595, height: 842},
  letter: {width: 612, height: 792},
};

// Android takes its margins from the `@page` rule of the HTML.
const IOS_MARGINS_PT = {top: 42, right: 42, bottom: 42, left: 42};

export const printService: PrintService = {
  encodeImage: uri =>
    runFileOperation(async () => {
      const base64 = await readFile(convertUriToPath(uri), 'base64');
      return `data:image/jpeg;base64,${base64}`;
    }),
  printToPdf: (html, paperSize) =>
    runFileOperation(async () => {
      const {uri} = await printToFileAsync({
        html,
        ...PAGE_SIZES_PT[paperSize],
        margins: IOS_MARGINS_PT,
        // Android's default follows the system font scale.
        textZoom: 100,
      });
      return moveToTemporaryDirectory(uri);
    }),
};
