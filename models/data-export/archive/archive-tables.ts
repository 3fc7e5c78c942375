import {formatCsv, type CsvCell} from '../../csv/format-csv';
import {formatRecordsCsv} from '../../csv/format-records';
import {getIsoDate} from '../../dates';
import {getEngineName} from '../../engines/engine-text';
import {
  getBoatId,
  type AnyRecord,
  type Attachment,
  type Boat,
  type Document,
  type Engine,
  type EngineHoursReading,
  type Photo,
  type RecordType,
} from '../../records';
import {getFieldValue} from '../../units';
import type {ArchiveContext} from './archive-context';
import type {ArchiveLayout} from './archive-layout';

type TableContext = ArchiveContext & ArchiveLayout;

type Column<Item> = [
  header: string,
  getCell: (record: Item) => CsvCell | undefined,
];

/** Formats all records of one type as a CSV file. */
export function formatTable(type: RecordType, context: TableContext): string {
  const {records, locale, settings, boatNameById} = context;
  switch (type) {
    case 'boat':
      return formatRows(records.boat, listBoatColumns, context);
    case 'engine':
      return formatRows(records.engine, listEngineColumns, context);
    case 'engineHoursReading':
      return formatRows(
        records.engineHoursReading,
        listReadingColumns,
        context,
      );
    case 'document':
      return formatRows(records.document, listDocumentColumns, context);
    case 'photo':
      return formatRows(records.photo, listPhotoColumns, context);
    case 'attachment':
      return formatRows(records.attachment, listAttachmentColumns, context);
    default:
      return formatRecordsCsv(type, records[type], {
        locale,
        fuelUnit: settings.fuelUnit,
        boatNameById,
        engineNameById: nameEngines(context),
      });
  }
}

function formatRows<Item extends AnyRecord>(
  items: readonly Item[],
  listColumns: (context: TableContext) => Column<Item>[],
  context: TableContext,
): string {
  const {t, boatNameById, locale} = context;
  const columns: Column<Item>[] = [
    [t('common.boat'), item => boatNameById.get(getBoatId(item))],
    ...listColumns(context),
  ];
  const headers = columns.map(([header]) => header);
  const rows = items.map(item =>
    columns.map(([, getCell]) => getCell(item) ?? null),
  );
  return formatCsv([headers, ...rows], locale.formatTag);
}

function nameEngines({records, t}: TableContext): Map<string, string> {
  return new Map(
    records.engine.map(engine => [engine.id, getEngineName(engine, t)]),
  );
}

function listBoatColumns({
  t,
  settings: {lengthUnit},
}: TableContext): Column<Boat>[] {
  return [
    [t('boats.fields.make'), boat => boat.make],
    [t('boats.fields.model'), boat => boat.model],
    [t('boats.fields.year'), boat => boat.year],
    [
      t('boats.fields.lengthIn', {unit: t(`common.units.${lengthUnit}`)}),
      ({lengthM}) => lengthM && getFieldValue(lengthM, lengthUnit),
    ],
    [t('boats.fields.registrationNo'), boat => boat.registrationNo],
    [t('boats.fields.hullId'), boat => boat.hullId],
    [t('boats.fields.homePort'), boat => boat.homePort],
    [
      t('dataExport.columns.archivedAt'),
      ({archivedAt}) => archivedAt && getIsoDate(archivedAt),
    ],
  ];
}

function listEngineColumns({
  t,
  currentHoursByEngineId,
}: TableContext): Column<Engine>[] {
  function formatReplacements({meterReplacements}: Engine): string {
    return meterReplacements
      .map(({date, offsetHours: hours}) =>
        t('dataExport.columns.meterReplacement', {date, hours}),
      )
      .join('\n');
  }

  return [
    [t('dataExport.columns.engine'), engine => getEngineName(engine, t)],
    [t('engines.fields.position'), engine => engine.position],
    [t('engines.fields.make'), engine => engine.make],
    [t('engines.fields.model'), engine => engine.model],
    [t('engines.fields.serialNo'), engine => engine.serialNo],
    [t('engines.fields.horsepower'), engine => engine.horsepower],
    [
      t('engines.fields.fuelType'),
      ({fuelType}) => t(`engines.fuelTypes.${fuelType}`),
    ],
    [t('engines.readings.sources.engine'), engine => engine.hours],
    [t('dataExport.columns.firstReadingDate'), engine => engine.hoursDate],
    [
      t('dataExport.columns.currentHours'),
      ({id}) => currentHoursByEngineId.get(id)?.hours,
    ],
    [t('dataExport.columns.meterReplacements'), formatReplacements],
  ];
}

function listReadingColumns(
  context: TableContext,
): Column<EngineHoursReading>[] {
  const {t} = context;
  const engineNameById = nameEngines(context);
  return [
    [
      t('dataExport.columns.engine'),
      ({engineId}) => engineNameById.get(engineId),
    ],
    [t('common.date'), reading => reading.date],
    [t('engines.hoursField.label'), reading => reading.hours],
  ];
}

function listDocumentColumns({
  t,
  ownerById,
  pathByFileId,
}: TableContext): Column<Document>[] {
  return [
    [t('documents.form.type'), ({type}) => t(`documents.types.${type}`)],
    [t('common.title'), document => document.title],
    [t('documents.form.issueDate'), document => document.issueDate],
    [t('documents.form.expiryDate'), document => document.expiryDate],
    [
      t('dataExport.columns.previousDocument'),
      ({previousDocumentId: id}) => id && ownerById.get(id)?.title,
    ],
    [
      t('dataExport.columns.file'),
      ({attachmentId}) => pathByFileId.get(attachmentId),
    ],
  ];
}

function listPhotoColumns({t, pathByFileId}: TableContext): Column<Photo>[] {
  return [
    [t('common.date'), photo => getIsoDate(photo.takenAt)],
    [t('dataExport.columns.file'), photo => pathByFileId.get(photo.id)],
  ];
}

function listAttachmentColumns({
  t,
  ownerById,
  pathByFileId,
}: TableContext): Column<Attachment>[] {
  const ownerLabels = t('dataExport.owners', {returnObjects: true});
  return [
    [t('dataExport.columns.owner'), file => ownerLabels[file.ownerType]],
    [t('common.date'), file => ownerById.get(file.ownerId)?.date],
    [t('common.title'), file => ownerById.get(file.ownerId)?.title],
    [t('dataExport.columns.file'), file => pathByFileId.get(file.id)],
    [t('dataExport.columns.originalName'), file => file.fileName],
  ];
}
