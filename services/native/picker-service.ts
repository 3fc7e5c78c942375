import {exists} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {MAX_FILE_SIZE_BYTES} from '../../models/files/file-record';
import {FileError, type FileErrorCode} from '../file-error';
import type {PickedFile, PickerService} from '../picker-service';
import {
  convertUriToPath,
  getParentDirectory,
  moveToTemporaryDirectory,
  removePath,
  runFileOperation,
} from './file-system';

// With no size or quality option, the size limit sees the original bytes.
const IMAGE_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'current',
} as const;

const IMAGE_PICKER_ERRORS: Record<ErrorCode, FileErrorCode> = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'cameraDenied',
  others: 'unreadable',
};

const DOCUMENT_TYPES = [types.pdf, types.images];
const SPREADSHEET_TYPES = [
  types.csv,
  types.plainText,
  types.xls,
  types.xlsx,
].flat();

// A double tap starts a second pick, which rejects with IN_PROGRESS.
const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

export const pickerService: PickerService = {
  pickImages: maxCount =>
    runFileOperation(async () =>
      importImages(
        await launchImageLibrary({...IMAGE_OPTIONS, selectionLimit: maxCount}),
      ),
    ),
  takePhoto: () =>
    runFileOperation(async () => {
      await requireCameraPermission();
      return importImages(
        await launchCamera({...IMAGE_OPTIONS, presentationStyle: 'fullScreen'}),
      );
    }),
  pickDocument: () =>
    runFileOperation(() => pickFile(DOCUMENT_TYPES, MAX_FILE_SIZE_BYTES)),
  pickSpreadsheet: () => runFileOperation(() => pickFile(SPREADSHEET_TYPES)),
};

/**
 * On iOS, the image picker shows a black preview instead of reporting a denial.
 * On Android, the system's camera app takes the photo, with no permission.
 */
async function requireCameraPermission(): Promise<void> {
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  ) {
    throw new FileError('cameraDenied');
  }
}

async function importImages({
  errorCode,
  assets = [],
}: ImagePickerResponse): Promise<PickedFile[]> {
  if (errorCode) {
    throw new FileError(IMAGE_PICKER_ERRORS[errorCode]);
  }
  return Promise.all(assets.map(importImage));
}

async function importImage({uri}: Asset): Promise<PickedFile> {
  if (!uri) {
    throw new FileError('unreadable');
  }
  // iOS returns a URI without a file for a photo that it could not fetch from iCloud.
  if (!(await exists(convertUriToPath(uri)))) {
    return {uri, fileName: null};
  }
  return {uri: await moveToTemporaryDirectory(uri), fileName: null};
}

async function pickFile(
  fileTypes: string[],
  maxSizeBytes = Infinity,
): Promise<PickedFile[]> {
  try {
    const [document] = await pick({type: fileTypes});
    if (document.size !== null && document.size > maxSizeBytes) {
      throw new FileError('tooLarge');
    }
    return [await importDocument(document)];
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return [];
    }
    throw error;
  }
}

async function importDocument({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  // On Android, keepLocalCopy() reports an empty file as a failed copy.
  if (size === 0) {
    throw new FileError('empty');
  }
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document.tmp'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const temporaryUri = await moveToTemporaryDirectory(copy.localUri);
  // keepLocalCopy() creates a directory for each call.
  await removePath(getParentDirectory(convertUriToPath(copy.localUri)));
  return {uri: temporaryUri, fileName: name};
}
