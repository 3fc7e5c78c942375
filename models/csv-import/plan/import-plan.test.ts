import {parseCsv} from '../../../__tests__/support/csv-files';
import {planCsvImport} from '../../../__tests__/support/csv-plans';
import {
  BOAT_ID,
  buildBoat,
  buildEngine,
  buildExpense,
  buildOtherBoat,
  buildService,
  buildTrip,
  ENGINE_ID,
} from '../../../__tests__/support/record-builders';
import {listUnrecordedCosts} from './import-changes';

const TWIN_ENGINES = [
  buildEngine({id: 'port', position: 'Port'}),
  buildEngine({id: 'starboard', position: 'Starboard'}),
];

function planFile(recordType, text, options) {
  return planCsvImport(parseCsv(recordType, text).details, options);
}

function listNewRecords(...parameters) {
  return planFile(...parameters).newRows.map(row => row.record);
}

describe('a Boat column', () => {
  const boats = [buildBoat(), buildOtherBoat({id: 'kittiwake'})];
  const buildFile = (...names) =>
    ['Boat,Date,Amount', ...names.map(name => `${name},2026-06-01,1`)].join(
      '\n',
    );

  it('sends each row to the boat that it names', () => {
    expect(
      listNewRecords('expense', buildFile('KITTIWAKE', 'Sea Lark', ''), {
        boats,
      }),
    ).toMatchObject([
      {boatId: 'kittiwake'},
      {boatId: BOAT_ID},
      {boatId: BOAT_ID},
    ]);
  });

  it('sends a file about one unknown boat to the chosen boat', () => {
    expect(
      listNewRecords('expense', buildFile('Puffin'), {boats}),
    ).toMatchObject([{boatId: BOAT_ID}]);
  });

  it('skips an unknown boat among several', () => {
    expect(
      planFile('expense', buildFile('Sea Lark', 'Puffin'), {boats})
        .skippedLines,
    ).toEqual([{lineNumber: 3, errorCode: 'unassignedBoat'}]);
  });

  it('follows the chosen boat for a name', () => {
    const choices = {boatIdByName: new Map([['Kittiwake', BOAT_ID]])};
    expect(
      listNewRecords('expense', buildFile('Kittiwake'), {boats, choices}),
    ).toMatchObject([{boatId: BOAT_ID}]);
  });
});

describe('engine hours', () => {
  const buildFile = (engineName, hours = 412) =>
    `Date,Title,Engine,Hours\n2026-06-01,Oil,${engineName},${hours}`;

  it.each(['', '-', 'yanmar'])(
    'go to the only engine under the name "%s"',
    name => {
      expect(
        listNewRecords('service', buildFile(name), {engines: [buildEngine()]}),
      ).toMatchObject([{engineId: ENGINE_ID, engineHours: 412}]);
    },
  );

  it('add an engine to a boat without one', () => {
    const {newEngines, newRows} = planFile('service', buildFile('Outboard'));
    expect(newEngines).toMatchObject([
      {
        id: newRows[0].record.engineId,
        position: 'Outboard',
        hoursDate: '2026-06-01',
      },
    ]);
  });

  it.each([
    ['no engine of two', '', TWIN_ENGINES],
    ['an unknown engine', 'Generator', [buildEngine()]],
  ])('wait for a choice when they name %s', (_name, engineName, engines) => {
    expect(
      planFile('service', buildFile(engineName), {engines}).skippedLines,
    ).toEqual([{lineNumber: 2, errorCode: 'unassignedEngine'}]);
  });

  it('match a side in another language', () => {
    const text =
      'Datum;Motorstunden StB;Motorstunden BB\n2026-06-01;498,7;510,2';
    expect(
      listNewRecords('trip', text, {engines: TWIN_ENGINES})[0].engineHours,
    ).toEqual([
      {engineId: 'starboard', hours: 498.7},
      {engineId: 'port', hours: 510.2},
    ]);
  });

  it.each([30, 930])(
    'become 930 from %d after a meter was replaced at 900',
    hours => {
      const engines = [
        buildEngine({
          meterReplacements: [{date: '2026-01-01', offsetHours: 900}],
        }),
      ];
      expect(
        listNewRecords('service', buildFile('', hours), {engines}),
      ).toMatchObject([{engineHours: 930}]);
    },
  );
});

describe('duplicates', () => {
  const TWO_EQUAL_ROWS =
    'Date,Category,Amount\n2027-06-14,Fuel,50\n2027-06-14,Fuel,50';

  it('imports two identical rows', () => {
    expect(listNewRecords('expense', TWO_EQUAL_ROWS)).toHaveLength(2);
  });

  it('imports one of two identical rows when the other is stored', () => {
    expect(
      listNewRecords('expense', TWO_EQUAL_ROWS, {
        storedRecords: [buildExpense()],
      }),
    ).toHaveLength(1);
  });

  it('imports an equal amount of another category', () => {
    expect(
      listNewRecords('expense', TWO_EQUAL_ROWS, {
        storedRecords: [buildExpense({category: 'mooring'})],
      }),
    ).toHaveLength(2);
  });

  it('recognises the expense of a service under other wording', () => {
    const storedRecords = [
      buildExpense({category: 'repair', sourceType: 'service'}),
    ];
    expect(
      listNewRecords('expense', TWO_EQUAL_ROWS, {storedRecords}),
    ).toHaveLength(1);
  });

  it.each([
    ['service', 'Date,Title,Hours\n2026-06-01,Oil,412'],
    ['expense', TWO_EQUAL_ROWS],
    ['trip', 'Date,From,Fuel\n2026-06-01,Kiel,10'],
    ['reminder', 'Task,Due hours\nOil,600'],
  ])('adds no %s from the same file again', (recordType, text) => {
    const engines = [buildEngine()];
    const storedRecords = listNewRecords(recordType, text, {engines});
    expect(planFile(recordType, text, {engines, storedRecords})).toMatchObject({
      newRows: [],
      skippedLines: [],
    });
  });

  it('recognises a trip that was imported in another time zone', () => {
    const storedRecords = [buildTrip({startAt: '2026-06-01T00:00:00+05:45'})];
    expect(
      listNewRecords('trip', 'Date,From,To\n2026-06-01,Kiel,Marstal', {
        storedRecords,
      }),
    ).toEqual([]);
  });

  it('adds no engine for a stored service of a deleted engine', () => {
    const storedRecords = [buildService({engineId: 'deleted'})];
    expect(
      planFile(
        'service',
        'Date,Title,Engine\n2027-06-14,Water pump,Former engine',
        {storedRecords},
      ),
    ).toMatchObject({newRows: [], newEngines: []});
  });
});

it('offers no second expense for a cost that is already one', () => {
  const plan = planFile(
    'service',
    'Date,Title,Cost\n2027-06-14,Oil,50\n2027-06-14,Pump,80\n2027-06-14,Check,0',
  );
  expect(listUnrecordedCosts(plan, [buildExpense()])).toMatchObject([
    {record: {title: 'Pump'}},
  ]);
});
