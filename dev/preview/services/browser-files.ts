import axios from 'axios';
import {FileError} from '../../../services/file-error';
import type {PaperSize} from '../../../services/print-service';
import type {SharedFile} from '../../../services/share-service';
import type {PickerRequest, SelectedFile} from '../../fakes/pickers';
import {renderJpeg} from '../render-jpeg';
import {PRINT_PATH} from '../routes';

const ACCEPTED_TYPES: Record<PickerRequest['source'], string> = {
  camera: 'image/*',
  library: 'image/*,.heic',
  document: 'application/pdf,image/*,.heic',
  spreadsheet: '.csv,.tsv,.txt,.xls,.xlsx',
};

export async function selectBrowserFiles({
  source,
  maxCount,
}: PickerRequest): Promise<SelectedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = ACCEPTED_TYPES[source];
  input.multiple = maxCount > 1;
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [], async file => ({
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function createBlob(bytes: Uint8Array, type = ''): Blob {
  return new Blob([new Uint8Array(bytes)], {type});
}

/** Chromium cannot decode HEIC, so the preview reports it as undecodable. */
export async function resizeToJpeg(
  bytes: Uint8Array,
  maxEdgePx: number,
): Promise<Uint8Array> {
  const image = await createImageBitmap(createBlob(bytes)).catch(() => {
    throw new FileError('undecodable');
  });
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  return renderJpeg({width, height}, context =>
    context.drawImage(image, 0, 0, width, height),
  );
}

export async function printHtml(
  html: string,
  paperSize: PaperSize,
): Promise<Uint8Array> {
  const response = await axios.put<ArrayBuffer>(
    PRINT_PATH,
    {html, paperSize},
    {responseType: 'arraybuffer'},
  );
  return new Uint8Array(response.data);
}

export function saveAsDownload(
  bytes: Uint8Array,
  {fileName, mime}: SharedFile,
): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(createBlob(bytes, mime));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
