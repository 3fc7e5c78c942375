import type {TFunction} from 'i18next';
import type {ArchiveEntry} from '../../../services/archive-service';
import {compareStrings} from '../../collections';
import type {FileLocation, OmittedFile} from '../export-job';
import type {ArchiveContext} from './archive-context';
import {buildArchiveLayout} from './archive-layout';
import {formatTable} from './archive-tables';
import {sortRecords} from './sort-records';

interface ArchiveContents {
  entries: ArchiveEntry[];
  /** Each is named by the path that it would have had. */
  omittedFiles: OmittedFile[];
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
    text: formatTable(type, {...context, ...layout}),
  }));
  const omittedFiles: OmittedFile[] = [];
  for (const [fileId, path] of layout.pathByFileId) {
    const location = locationByFileId.get(fileId) ?? {reason: 'unreadable'};
    if ('uri' in location) {
      entries.push({path, sourceUri: location.uri});
    } else {
      omittedFiles.push({name: path, reason: location.reason});
    }
  }
  if (omittedFiles.length > 0) {
    omittedFiles.sort((first, second) =>
      compareStrings(first.name, second.name),
    );
    entries.push({
      path: layout.missingFilesPath,
      text: formatMissingFiles(omittedFiles, context.t),
    });
  }
  return {entries, omittedFiles};
}

function formatMissingFiles(files: OmittedFile[], t: TFunction): string {
  const reasonTexts = t('dataExport.omissionReasons', {returnObjects: true});
  const lines = files.map(
    ({name, reason}) => `${name} (${reasonTexts[reason]})`,
  );
  return [t('dataExport.missingFilesIntroduction'), '', ...lines, ''].join(
    '\r\n',
  );
}
