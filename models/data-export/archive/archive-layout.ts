import {groupByKey} from '../../collections';
import {getIsoDate, type IsoDate} from '../../dates';
import {truncateText} from '../../files/file-name';
import type {FileRecord} from '../../files/file-record';
import {EXTENSION_BY_MIME_TYPE} from '../../local-file';
import {RECORD_TYPES, type Attachment, type RecordType} from '../../records';
import type {ArchiveContext} from './archive-context';
import {buildPathSegment, createNameAllocator} from './unique-names';

// Leaves room for a date and a page number in a file name.
const MAX_NAME_TITLE_LENGTH = 55;

/** The service, expense or document that an attachment belongs to. */
interface OwnerSummary {
  date: IsoDate | null;
  title: string;
}

export interface ArchiveLayout {
  /** Boats that share a name are numbered, so that their rows stay distinct. */
  boatNameById: ReadonlyMap<string, string>;
  ownerById: ReadonlyMap<string, OwnerSummary>;
  csvFiles: {type: RecordType; path: string}[];
  missingFilesPath: string;
  pathByFileId: ReadonlyMap<string, string>;
}

/** Places the CSV files at the root, and other files as in `Sea Lark/Receipts/2027-06-14 Water pump.jpg`. */
export function buildArchiveLayout(context: ArchiveContext): ArchiveLayout {
  const {records, t} = context;
  const allocateBoatName = createNameAllocator();
  const allocatePath = createNameAllocator();
  const ownerById = summarizeOwners(context);
  const boatNameById = new Map(
    records.boat.map(({id, name}) => [id, allocateBoatName(name)]),
  );
  const csvFiles = RECORD_TYPES.map(type => ({
    type,
    path: allocatePath(buildPathSegment(t(`dataExport.names.${type}`)), '.csv'),
  }));
  const missingFilesPath = allocatePath(
    buildPathSegment(t('dataExport.fileNames.missingFiles')),
    '.txt',
  );
  const directoryByBoatId = new Map(
    Array.from(boatNameById, ([id, name]) => [
      id,
      allocatePath(buildPathSegment(name)),
    ]),
  );
  const unknownBoatDirectory = allocatePath(
    buildPathSegment(t('dataExport.fileNames.unknownBoat')),
  );

  const pathByFileId = new Map<string, string>();
  for (const {file, groupName, title} of [
    ...namePhotos(context),
    ...nameAttachments(context, ownerById),
  ]) {
    const segments = [
      directoryByBoatId.get(file.boatId) ?? unknownBoatDirectory,
      buildPathSegment(groupName),
      buildPathSegment(title),
    ];
    const suffix = `.${EXTENSION_BY_MIME_TYPE[file.mime]}`;
    pathByFileId.set(file.id, allocatePath(segments.join('/'), suffix));
  }
  return {boatNameById, ownerById, csvFiles, missingFilesPath, pathByFileId};
}

function summarizeOwners({
  records,
  t,
}: ArchiveContext): Map<string, OwnerSummary> {
  const ownerIds = new Set(records.attachment.map(({ownerId}) => ownerId));
  const ownerById = new Map<string, OwnerSummary>();
  for (const {id, date, title} of records.service) {
    ownerById.set(id, {date, title});
  }
  for (const {id, issueDate, title} of records.document) {
    ownerById.set(id, {date: issueDate, title});
  }
  for (const {id, date, notes, category} of records.expense) {
    if (ownerIds.has(id)) {
      const title =
        notes?.split('\n')[0] ?? t(`expenses.categories.${category}`);
      ownerById.set(id, {date, title});
    }
  }
  return ownerById;
}

interface NamedFile {
  file: FileRecord;
  groupName: string;
  title: string;
}

function namePhotos({records, t}: ArchiveContext): NamedFile[] {
  const groupName = t('dataExport.names.photo');
  return records.photo.map(file => ({
    file,
    groupName,
    title: t('dataExport.fileNames.photo', {date: getIsoDate(file.takenAt)}),
  }));
}

function nameAttachments(
  {records, t}: ArchiveContext,
  ownerById: ReadonlyMap<string, OwnerSummary>,
): NamedFile[] {
  const documentsName = t('dataExport.names.document');
  const receiptsName = t('dataExport.names.receipt');

  function nameAttachment(
    file: Attachment,
    index: number,
    ownerFiles: Attachment[],
  ): NamedFile {
    const owner = ownerById.get(file.ownerId);
    const title = owner
      ? formatOwner(owner)
      : t(`dataExport.owners.${file.ownerType}`);
    if (file.ownerType !== 'document') {
      return {file, groupName: receiptsName, title};
    }
    return {
      file,
      groupName: documentsName,
      title:
        ownerFiles.length > 1
          ? t('dataExport.fileNames.page', {title, number: index + 1})
          : title,
    };
  }

  const filesByOwnerId = groupByKey(records.attachment, file => file.ownerId);
  return [...filesByOwnerId.values()].flatMap(files =>
    files.map(nameAttachment),
  );
}

function formatOwner({date, title}: OwnerSummary): string {
  const shortTitle = truncateText(title, MAX_NAME_TITLE_LENGTH);
  return date === null ? shortTitle : `${date} ${shortTitle}`;
}
