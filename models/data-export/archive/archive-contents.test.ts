import {
  buildAttachment,
  buildBoat,
  buildDocument,
  buildEngine,
  buildExpense,
  buildOtherBoat,
  buildPhoto,
  buildReading,
  buildService,
  ENGINE_ID,
} from '../../../__tests__/support/record-builders';
import {createFakeServices} from '../../../dev/fakes';
import {createI18n} from '../../../translations';
import {createFormatters} from '../../formatters';
import {RECORD_TYPES} from '../../records';
import {listFileRecords, type ExportRecords} from '../export-records';
import {buildArchiveContents} from './archive-contents';

const {locale} = createFakeServices();
const {t} = createI18n('en', createFormatters(locale));
const NO_RECORDS = Object.fromEntries(RECORD_TYPES.map(type => [type, []]));

function buildEntries(overrides: Partial<ExportRecords> = {}) {
  const records = {
    ...NO_RECORDS,
    boat: [buildBoat()],
    ...overrides,
  } as ExportRecords;
  return buildArchiveContents(
    {
      records,
      currentHoursByEngineId: new Map([
        [ENGINE_ID, {hours: 930, lastReadingDate: '2027-06-10'}],
      ]),
      settings: {fuelUnit: 'L', lengthUnit: 'ft', currency: 'EUR'},
      locale,
      t,
    },
    new Map(listFileRecords(records).map(({id}) => [id, {uri: id}])),
  ).entries;
}

function listFilePaths(records: Partial<ExportRecords>) {
  return buildEntries(records).flatMap(entry =>
    'sourceUri' in entry ? entry.path : [],
  );
}

function listCsvLines(path: string, records: Partial<ExportRecords>) {
  return buildEntries(records).flatMap(entry =>
    entry.path === path && 'buildText' in entry
      ? entry.buildText().trim().split('\r\n')
      : [],
  );
}

describe('CSV files', () => {
  it('has one for each record type, even an empty one', () => {
    expect(buildEntries().map(({path}) => path)).toEqual([
      'Boats.csv',
      'Engines.csv',
      'Meter readings.csv',
      'Reminders.csv',
      'Services.csv',
      'Trips.csv',
      'Expenses.csv',
      'Documents.csv',
      'Photos.csv',
      'Attachments.csv',
    ]);
  });

  it('writes the length of a boat in the unit of the account', () => {
    const boat = buildBoat({make: 'Dehler', year: 2009, lengthM: 10.3632});

    expect(listCsvLines('Boats.csv', {boat: [boat]})).toEqual([
      'Boat,Make,Model,Year,Length (ft),Registration,Hull ID,Home port,Archived',
      'Sea Lark,Dehler,,2009,34,,,,',
    ]);
  });

  it('writes the current hours and meter replacements of an engine', () => {
    const engine = buildEngine({
      meterReplacements: [{date: '2027-06-05', offsetHours: 900}],
    });

    expect(listCsvLines('Engines.csv', {engine: [engine]})[1]).toBe(
      'Sea Lark,Yanmar 3YM30,,Yanmar,3YM30,,,Diesel,100,2027-06-01,930,2027-06-05: offset 900 h',
    );
  });

  it('keeps a reading whose engine is missing', () => {
    const records = {engineHoursReading: [buildReading()]};

    expect(listCsvLines('Meter readings.csv', records)[1]).toBe(
      'Sea Lark,,2027-06-14,120',
    );
  });

  it('gives the path of a document’s file', () => {
    const document = buildDocument({expiryDate: '2028-01-31'});
    const page = buildAttachment({
      id: document.attachmentId,
      ownerType: 'document',
      ownerId: document.id,
    });

    expect(
      listCsvLines('Documents.csv', {
        document: [document],
        attachment: [page],
      })[1],
    ).toBe(
      'Sea Lark,Insurance,Hull and liability,,2028-01-31,,Sea Lark/Documents/Hull and liability.pdf',
    );
  });

  it('escapes a formula in a name and in the path built from it', () => {
    const records = {boat: [buildBoat({name: '=1+1'})], photo: [buildPhoto()]};

    expect(listCsvLines('Photos.csv', records)[1]).toBe(
      "'=1+1,2027-01-01,'=1+1/Photos/2027-01-01 Photo.jpg",
    );
  });

  it('lists records oldest first', () => {
    const expense = ['2027-03-01', '2025-08-09'].map(date =>
      buildExpense({date}),
    );

    expect(listCsvLines('Expenses.csv', {expense}).slice(1)).toEqual([
      'Sea Lark,2025-08-09,Fuel,50.00,EUR,',
      'Sea Lark,2027-03-01,Fuel,50.00,EUR,',
    ]);
  });

  it('numbers the newer of two boats with one name', () => {
    const newerBoat = buildOtherBoat({
      name: 'Sea Lark',
      createdAt: '2027-05-01T12:00:00+00:00',
    });
    const records = {
      boat: [newerBoat, buildBoat()],
      photo: [buildPhoto({boatId: newerBoat.id})],
    };

    expect(listCsvLines('Photos.csv', records)[1]).toBe(
      'Sea Lark (2),2027-01-01,Sea Lark (2)/Photos/2027-01-01 Photo.jpg',
    );
  });
});

describe('file paths', () => {
  it('names the receipts of a service by its date and title', () => {
    const service = buildService();
    const owner = {ownerType: 'service', ownerId: service.id} as const;
    const attachment = [buildAttachment(owner), buildAttachment(owner)];

    expect(listFilePaths({service: [service], attachment})).toEqual([
      'Sea Lark/Receipts/2027-06-14 Water pump.pdf',
      'Sea Lark/Receipts/2027-06-14 Water pump (2).pdf',
    ]);
  });

  it.each([
    [
      'Diesel in Kiel\nPaid by card',
      'Sea Lark/Receipts/2027-06-14 Diesel in Kiel.pdf',
    ],
    [null, 'Sea Lark/Receipts/2027-06-14 Fuel.pdf'],
  ])('names the receipt of an expense with notes %j', (notes, expectedPath) => {
    const expense = buildExpense({notes});
    const receipt = buildAttachment({
      ownerType: 'expense',
      ownerId: expense.id,
    });

    expect(listFilePaths({expense: [expense], attachment: [receipt]})).toEqual([
      expectedPath,
    ]);
  });

  it('numbers the pages of a document in their order', () => {
    const document = buildDocument({title: 'Survey'});
    const owner = {ownerType: 'document', ownerId: document.id} as const;
    const attachment = [
      buildAttachment({...owner, sortIndex: 1, mime: 'image/jpeg'}),
      buildAttachment({...owner, sortIndex: 0}),
    ];

    expect(listFilePaths({document: [document], attachment})).toEqual([
      'Sea Lark/Documents/Survey - page 1.pdf',
      'Sea Lark/Documents/Survey - page 2.jpg',
    ]);
  });

  it('keeps a receipt whose service and boat are missing', () => {
    const receipt = buildAttachment({ownerType: 'service', ownerId: 'missing'});

    expect(listFilePaths({boat: [], attachment: [receipt]})).toEqual([
      'Other boat/Receipts/Service.pdf',
    ]);
  });

  it('gives no directory the name of a CSV file', () => {
    const records = {
      boat: [buildBoat({name: 'trips.csv'})],
      photo: [buildPhoto()],
    };

    expect(listFilePaths(records)).toEqual([
      'trips.csv (2)/Photos/2027-01-01 Photo.jpg',
    ]);
  });
});
