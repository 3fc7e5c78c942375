import type {FileRecord} from '../files/file-record';
import type {RecordByType, RecordType} from '../records';

/** The records of one boat or of the whole account, in no particular order. */
export type ExportRecords = {
  readonly [Type in RecordType]: readonly RecordByType[Type][];
};

export function listFileRecords(records: ExportRecords): FileRecord[] {
  return [...records.photo, ...records.attachment];
}

export function sumFileSizes(files: readonly FileRecord[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

interface FileCount {
  group: 'photo' | 'receipt' | 'document';
  count: number;
}

/** Each page of a document is one file. */
export function countFiles({photo, attachment}: ExportRecords): FileCount[] {
  const pages = attachment.filter(({ownerType}) => ownerType === 'document');
  return [
    {group: 'photo', count: photo.length},
    {group: 'receipt', count: attachment.length - pages.length},
    {group: 'document', count: pages.length},
  ];
}
