import {expect, test} from '@playwright/test';
import {
  buildAttachment,
  buildBoat,
  buildEngine,
  buildReminder,
  buildService,
  ENGINE_ID,
  TODAY,
} from '../../__tests__/support/record-builders';
import {buildReport} from '../../__tests__/support/report-builder';
import {TASK_TITLES} from '../../dev/demo/accounts/fleet-vocabulary';
import {renderReport} from '../../models/data-export/service-history/render-report';
import {MAX_RECEIPT_IMAGE_COUNT} from '../../models/data-export/service-history/report';
import {addDays} from '../../models/dates';
import {getReminderStatus} from '../../models/maintenance/reminder-state';
import {SERVICE_KINDS} from '../../models/maintenance/service-history';

// A4 without its margins. Letter is wider.
const PRINTABLE_WIDTH_PX = 680;
const NOTE = 'Removed, cleaned, pressure-tested and refitted with new seals. ';

function generateService(index: number) {
  const hasEngine = index % 3 !== 1;
  const titles = hasEngine ? TASK_TITLES.engine : TASK_TITLES.boat;
  return buildService({
    date: addDays(TODAY, -3 - index * 13),
    title: titles[index % titles.length],
    kind: SERVICE_KINDS[index % 7] ?? 'routine',
    costCents: 4_250 + (index % 11) * 6_180,
    notes: index % 4 === 0 ? NOTE.repeat(1 + (index % 5)) : null,
    ...(hasEngine && {engineId: ENGINE_ID, engineHours: 1_250.5 - index * 4}),
  });
}

/** Draws an invoice, a till slip or a landscape photo. */
function drawReceipt(index: number) {
  const width = [850, 400, 1600][index % 3];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="1200">
    <rect width="100%" height="100%" fill="ivory" stroke="gray" stroke-width="6" />
    <text x="50" y="120" font-size="70">Invoice</text>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function generateReport(serviceCount: number) {
  const services = Array.from({length: serviceCount}, (_, index) =>
    generateService(index),
  );
  const receipts = services.map(service => ({
    service,
    file: buildAttachment({ownerType: 'service', ownerId: service.id}),
  }));
  return buildReport({
    boat: buildBoat({
      make: 'Hallberg-Rassy',
      model: '342',
      year: 2009,
      lengthM: 10.32,
      homePort: 'Kiel',
    }),
    engines: [
      buildEngine({
        serialNo: 'E12345',
        horsepower: 29,
        hours: 1_262.4,
        meterReplacements: [{date: '2024-04-12', offsetHours: 900}],
      }),
    ],
    services,
    receipts,
    receiptImages: receipts
      .slice(0, MAX_RECEIPT_IMAGE_COUNT)
      .map(({service}, index) => ({
        service,
        number: index + 1,
        dataUri: drawReceipt(index),
      })),
    omittedReceipts: receipts
      .slice(MAX_RECEIPT_IMAGE_COUNT)
      .map(({service}, index) => ({
        service,
        reason: index < 5 ? 'pdf' : 'overLimit',
      })),
    reminderStatuses: [
      getReminderStatus(buildReminder({repeatMonths: 12}), TODAY, null),
    ],
  });
}

for (const [serviceCount, paperSize] of [
  [0, 'a4'],
  [3, 'a4'],
  [300, 'a4'],
  [300, 'letter'],
] as const) {
  test(`service history of ${serviceCount} services fits ${paperSize}`, async ({
    page,
  }) => {
    await page.setViewportSize({width: PRINTABLE_WIDTH_PX, height: 1000});
    await page.setContent(renderReport(generateReport(serviceCount)));
    await page.pdf({
      path: `screenshots/service-history-${serviceCount}.${paperSize}.pdf`,
      format: paperSize,
    });

    expect(await page.evaluate(() => document.body.scrollWidth)).toBe(
      PRINTABLE_WIDTH_PX,
    );
  });
}
