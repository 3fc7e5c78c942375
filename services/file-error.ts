export type FileErrorCode =
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'diskFull'
  | 'empty'
  | 'tooLarge'
  | 'undecodable'
  | 'unreadable'
  | 'unsupportedImageType'
  | 'unsupportedType';

/** A file could not be picked, read, converted or stored on the device. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode) {
    super(`File operation failed with code ${code}`);
    this.name = 'FileError';
    this.code = code;
  }
}
