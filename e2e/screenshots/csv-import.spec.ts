import {expect, test, type Page} from '@playwright/test';
import {captureScreen, openPreview, testDisplayVariants} from '../support';
import {clickButton} from './boat-navigation';

const SERVICES_CSV = `Sea Lark maintenance log

Date,Work done,Type,Engine hours,Cost,Yard,Notes
04/03/2023,Oil and filter change,Routine,812 h,€148.50,Owner,Yanmar 15W-40
11/05/2023,Raw water pump rebuilt,Repair,846 h,€412.00,Baltic Marine,"New seals, bearings
Old housing is in the aft locker"
02/10/2023,Winter lay-up,Yard,931 h,"€1,240.00",Baltic Marine,
spring 2024,Antifouling,Routine,,€385.00,Owner,
06/04/2024,Standing rigging checked,Inspection,,€190.00,Riggers,
Total,,,,"€2,375.50",,`;

const EXPENSES_CSV = `Boot;Datum;Kategorie;Betrag;Notizen
Sea Lark;14.06.2024;Liegeplatz;1.250;Sommer
Sea Lark;20.06.2024;Hafengeld;240 kr;Marstal
Kittiwake;21.06.2024;Kraftstoff;310;
Puffin;22.06.2024;Kran;90;
Sea Lark;23.06.2024;Versicherung;-45;Erstattung`;

const TRIPS_CSV = `Date,Departure,Arrival,From,To,Fuel,Engine hours,Lat,Lon,Notes
14 June 2024,09:30,16:40,Kiel,Marstal,8.4,955.2,54°22.5'N,10°09.8'E,SW 4
15 June 2024,21:00,06:15,Marstal,Klintholm,14,961,,,Night passage`;

const REMINDERS_CSV = `Task,Due date,Due hours,Every (months),Every (hours)
Gear oil,2027-10-01,600,12,100
Flares,2028-03-31,,36,`;

async function openImport(page: Page) {
  await clickButton(page, /^(Settings|Einstellungen)$/);
  await clickButton(page, /import/i);
}

/** Clicks the button at the lower edge, in any language. */
function clickMainButton(page: Page) {
  return page.getByRole('button').last().click();
}

async function pickFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickMainButton(page);
  await (
    await fileChooser
  ).setFiles({
    name: 'Boat history.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function openMapping(page: Page, content: string, boatName = 'Sea Lark') {
  await openImport(page);
  await pickFile(page, content);
  await clickButton(page, /^(Boat|Boot): /);
  await page.getByRole('radio', {name: boatName}).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await clickMainButton(page);
}

async function openImportPreview(
  page: Page,
  content: string,
  boatName?: string,
) {
  await openMapping(page, content, boatName);
  await clickMainButton(page);
  await expect(page.getByRole('radio').last()).toBeAttached();
}

test('import without a boat', async ({page}) => {
  await openPreview(page, {account: 'empty'});
  await openImport(page);
  await captureScreen(page, 'import-no-boat');
});

test.describe('import', () => {
  test.beforeEach(({page}) => openPreview(page, {account: 'demo'}));

  test('file', async ({page}) => {
    await openImport(page);
    await captureScreen(page, 'import-intro');
    await pickFile(page, 'PK\u0003\u0004');
    await expect(page.getByText(/is a workbook/)).toBeVisible();
    await captureScreen(page, 'import-workbook');
    await pickFile(page, SERVICES_CSV);
    await clickButton(page, 'Continue');
    await captureScreen(page, 'import-source');
  });

  test('services', async ({page}) => {
    await openMapping(page, SERVICES_CSV);
    await captureScreen(page, 'import-mapping');
    await clickButton(page, 'Continue');
    await expect(page.getByText('4 new services')).toBeVisible();
    await captureScreen(page, 'import-preview');
    await page.getByRole('radio', {name: 'Skipped (2)'}).click();
    await captureScreen(page, 'import-skipped');
  });

  test('result', async ({page}) => {
    await openImportPreview(page, SERVICES_CSV);
    await clickButton(page, 'Import 4 rows');
    await captureScreen(page, 'import-cost-question');
    await clickButton(page, 'Add expenses');
    await expect(page.getByText('4 services imported')).toBeVisible();
    await captureScreen(page, 'import-result');
    await clickButton(page, 'Undo import');
    await expect(page.getByText('Import undone')).toBeVisible();
    await captureScreen(page, 'import-undone');
  });

  test('expenses of several boats', async ({page}) => {
    await openImportPreview(page, EXPENSES_CSV);
    await captureScreen(page, 'import-choices');
  });

  test('trips, twice', async ({page}) => {
    await openImportPreview(page, TRIPS_CSV);
    await captureScreen(page, 'import-trips');
    await clickButton(page, 'Import 2 rows');
    await clickButton(page, 'Import another file');
    await pickFile(page, TRIPS_CSV);
    await clickButton(page, 'Continue');
    await clickButton(page, 'Continue');
    await expect(page.getByText('Nothing new to import')).toBeVisible();
    await captureScreen(page, 'import-duplicates');
  });

  test('reminders for twin engines', async ({page}) => {
    await openImportPreview(page, REMINDERS_CSV, 'Kittiwake');
    await clickButton(page, 'Continue');
    await captureScreen(page, 'import-engine-required');
    await clickButton(page, /^Engine hours of/);
    await page.getByRole('radio', {name: 'A new engine'}).click();
    await expect(page.getByText('1 new engine')).toBeVisible();
    await captureScreen(page, 'import-new-engine');
    await page.evaluate(() =>
      window.hullkeepPreview.storage.setWriteFailure(true),
    );
    await clickButton(page, 'Import 2 rows');
    await captureScreen(page, 'import-save-failed');
  });

  test('20,000 rows', async ({page}) => {
    const rows = Array.from(
      {length: 20_000},
      (_, index) =>
        `2024-06-01,${'Replaced the impeller and both belts. '.repeat(3)},${index}.50`,
    );
    await openImportPreview(page, ['Date,Job,Cost', ...rows].join('\n'));
    await captureScreen(page, 'import-large');
  });
});

testDisplayVariants('import-mapping', {account: 'demo'}, page =>
  openMapping(page, SERVICES_CSV),
);
testDisplayVariants('import-preview', {account: 'demo'}, page =>
  openImportPreview(page, SERVICES_CSV),
);
