import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {parseCsv} from '../__tests__/support/csv-files';
import {planCsvImport} from '../__tests__/support/csv-plans';
import {BOAT_ID, buildBoat} from '../__tests__/support/record-builders';
import {API_PATH} from '../dev/preview/routes';
import {
  buildImportChanges,
  listUnrecordedCosts,
} from '../models/csv-import/plan/import-changes';
import {upsertRecord} from '../models/record-changes';
import {createServerSession, generateEmail} from './support';

const LONG_TITLE = '🚤'.repeat(60);

// Each file has one row at the upper limits of its fields and one with the least that it needs.
const FILES = {
  service: `Date,Title,Type,Engine,Hours,Cost,Notes
31/12/2199,${LONG_TITLE},Refit,${LONG_TITLE},999999,999999999999,${'n'.repeat(3800)}
1/1/1900,a`,
  expense: `Date,Amount,Notes
31/12/2199,999999999999 kn,${'n'.repeat(4000)}
1/1/1900,0.01`,
  trip: `Start date,End time,From,To,Fuel (gal),Fuel cost,Port hours,Stbd hours,Lat,Lon
2199-12-30T23:59:59+14:00,0:01,${LONG_TITLE},${LONG_TITLE},9999,1,0,999999,90 S,180 W
1/1/1900,,a`,
  reminder: `Title,Due date,Due hours,Repeat months,Repeat hours,Lead days,Done on
${'t'.repeat(80)},31/12/2199,999999,600,999999,60,1/1/2026
a,,0`,
};

for (const [recordType, text] of Object.entries(FILES)) {
  test(`the server accepts imported ${recordType} records`, async ({
    request,
  }) => {
    const plan = planCsvImport(parseCsv(recordType, text).details);
    const changes = [
      upsertRecord('boat', buildBoat()),
      ...buildImportChanges(plan, listUnrecordedCosts(plan, []), randomUUID),
    ].map(({type, id, record}) => ({
      type,
      id,
      boatId: BOAT_ID,
      baseRevision: 0,
      data: record,
    }));
    const {headers} = await createServerSession(request, generateEmail());
    const url = `${API_PATH}/records`;
    const {syncEpoch} = await (await request.get(url, {headers})).json();

    const response = await request.post(url, {
      headers,
      data: {syncEpoch, changes},
    });

    expect(plan.newRows).toHaveLength(2);
    expect((await response.json()).results).toMatchObject(
      changes.map(() => ({status: 'applied'})),
    );
  });
}
