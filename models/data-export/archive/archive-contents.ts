import type {TFunction} from 'i18next';
import type {ArchiveEntry} from '../../../services/archive-service';
import {compareStrings} from '../../collections';
import type {FileLocation, OmissionReason, OmittedFile} from '../export-job';
import type {ArchiveContext} from './archive-context';
import {buildArchiveLayout} from './archive-layout';
import {formatTable} from './archive-tables';
import {sortRecords} from './sort-records';

interface ArchiveContents {
  entries: ArchiveEntry[];
  omittedFiles: OmittedFile[];
}

interface MissingEntry {
  path: string;
  reason: OmissionReason;
}

/** Files are entries by URI, so their bytes never enter JavaScript memory. */
export function buildArchiveContents(
  unsortedContext: ArchiveContext,
  locationByFileId: ReadonlyMap<string, FileLocation>,
): ArchiveContents {
  const context = {
    ...unsortedContext,
    records: sortRecords(unsortedContext.records),
  };
  const layout = buildArchiveLayout(context);
  const entries: ArchiveEntry[] = layout.csvFiles.map(({type, path}) => ({
    path,
    buildText: () => formatTable(type, {...context, ...layout}),
  }));
  const missingEntries: MissingEntry[] = [];
  for (const [fileId, path] of layout.pathByFileId) {
    const location = locationByFileId.get(fileId) ?? {reason: 'unreadable'};
    if ('uri' in location) {
      entries.push({path, sourceUri: location.uri});
    } else {
      missingEntries.push({path, reason: location.reason});
    }
  }
  if (missingEntries.length > 0) {
    missingEntries.sort((first, second) =>
      compareStrings(first.path, second.path),
    );
    entries.push({
      path: layout.missingFilesPath,
      buildText: () => formatMissingEntries(missingEntries, context.t),
    });
  }
  return {entries, omittedFiles: missingEntries.map(toOmittedFile)};
}

function formatMissingEntries(entries: MissingEntry[], t: TFunction): string {
  const reasonTexts = t('dataExport.omissionReasons', {returnObjects: true});
  const introduction = t('dataExport.missingFilesIntroduction');
  const lines = entries.map(
    ({path, reason}) => `${path} (${reasonTexts[reason]})`,
  );
  return [introduction, '', ...lines, ''].join('\r\n');
}

function toOmittedFile({path, reason}: MissingEntry): OmittedFile {
  const separatorIndex = path.lastIndexOf('/');
  return {
    name: path.slice(separatorIndex + 1),
    detail: path.slice(0, separatorIndex),
    reason,
  };
}
