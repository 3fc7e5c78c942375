import {FileError, type FileErrorCode} from '../../services/file-error';
import type {PickedFile, PickerService} from '../../services/picker-service';
import type {FakeFileStorage} from './file-storage';

export interface SelectedFile {
  fileName: string | null;
  bytes: Uint8Array;
}

export interface PickerRequest {
  source: 'library' | 'camera' | 'document' | 'spreadsheet';
  maxCount: number;
}

export type SelectFiles = (request: PickerRequest) => Promise<SelectedFile[]>;

export interface FakePickers extends PickerService {
  /** Queues the selection of one picker. */
  queueFiles(files: SelectedFile[]): void;
  queueError(code: FileErrorCode): void;
  /** Handles pickers that open while the queue is empty. By default they are cancelled. */
  setDefaultSelector(selectFiles: SelectFiles): void;
  listRequests(): PickerRequest[];
}

export function createFakePickers(fileStorage: FakeFileStorage): FakePickers {
  const queuedSelectors: SelectFiles[] = [];
  const requests: PickerRequest[] = [];
  let defaultSelector: SelectFiles = async () => [];

  async function openPicker(request: PickerRequest): Promise<PickedFile[]> {
    requests.push(request);
    const selectFiles = queuedSelectors.shift() ?? defaultSelector;
    const files = await selectFiles(request);
    const isImagePicker = ['library', 'camera'].includes(request.source);
    return files.slice(0, request.maxCount).map(({fileName, bytes}) => ({
      uri: fileStorage.writeTemporaryFile(bytes),
      fileName: isImagePicker ? null : fileName,
    }));
  }

  return {
    pickImages: maxCount => openPicker({source: 'library', maxCount}),
    takePhoto: () => openPicker({source: 'camera', maxCount: 1}),
    pickDocument: () => openPicker({source: 'document', maxCount: 1}),
    pickSpreadsheet: () => openPicker({source: 'spreadsheet', maxCount: 1}),
    queueFiles(files) {
      queuedSelectors.push(async () => files);
    },
    queueError(code) {
      queuedSelectors.push(() => Promise.reject(new FileError(code)));
    },
    setDefaultSelector(selectFiles) {
      defaultSelector = selectFiles;
    },
    listRequests: () => [...requests],
  };
}
