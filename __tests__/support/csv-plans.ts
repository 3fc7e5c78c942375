import {generateId} from '../../dev/fakes/generate-id';
import {groupByKey} from '../../models/collections';
import type {ParsedTable} from '../../models/csv-import/parse-table';
import {
  buildImportPlan,
  type AccountRecords,
  type TargetChoices,
} from '../../models/csv-import/plan/import-plan';
import {createFormatters} from '../../models/formatters';
import type {Boat, Engine} from '../../models/records';
import {createI18n} from '../../translations';
import {BOAT_ID, buildBoat} from './record-builders';

interface PlanOptions {
  boats?: Boat[];
  engines?: Engine[];
  storedRecords?: AccountRecords['storedRecords'];
  choices?: TargetChoices;
}

const {t} = createI18n(
  'en',
  createFormatters({formatTag: 'en-GB', uses24HourClock: true}),
);

/** Plans an import into the default boat, at the record builders' creation time. */
export function planCsvImport(
  parsedTable: ParsedTable,
  {
    boats = [buildBoat()],
    engines = [],
    storedRecords = [],
    choices = {},
  }: PlanOptions = {},
) {
  return buildImportPlan(
    {parsedTable, boatId: BOAT_ID, choices},
    {
      boats,
      storedRecords,
      enginesByBoatId: groupByKey(engines, engine => engine.boatId),
    },
    {t, generateId, now: buildBoat().createdAt},
  );
}
