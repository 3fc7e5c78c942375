import type {IsoDate} from '../../../models/dates';
import {roundToDigits} from '../../../models/numbers';
import {RECORD_TYPES, type Engine} from '../../../models/records';
import {AccountBuilder, type AccountRecords} from '../account-builder';
import type {SampleContent} from '../files/sample-content';
import {buildPage} from './demo-rows';
import {
  BOAT_MODELS,
  BOAT_NAMES,
  DOCUMENT_KINDS,
  EXPENSE_KINDS,
  PORT_NAMES,
  TASK_TITLES,
} from './fleet-vocabulary';

const HISTORY_DAY_COUNT = 3650;
const ENGINE_HOURS_PER_DAY = 0.6;
const PDF: SampleContent = {
  kind: 'pdf',
  pages: [buildPage('Small Craft Register', 'Certificate', {Use: 'Charter'})],
};

/**
 * Returns exactly `recordCount` records, the same for the same arguments: 25
 * boats, 500 reminders, 125 documents and ten years of history.
 */
export function generateAccountRecords(
  recordCount: number,
  today: IsoDate,
): AccountRecords {
  const builder = new AccountBuilder(today);
  addGeneratedFleet(builder, recordCount);
  return builder.records;
}

export function addGeneratedFleet(
  builder: AccountBuilder,
  recordCount: number,
): void {
  const engines = BOAT_NAMES.map(name => addFleetBoat(builder, name));
  if (recordCount < countRecords(builder)) {
    throw new Error(
      `recordCount ${recordCount} is below the minimum of ${countRecords(builder)}`,
    );
  }
  const {pickItem} = builder.random;
  // A service or a trip can add two records, so the last record is an expense.
  while (countRecords(builder) < recordCount - 1) {
    const addEntry = pickItem([
      addService,
      addTrip,
      addTrip,
      addExpense,
      addExpense,
      addReading,
    ]);
    const dayOffset = -builder.random.getInteger(1, HISTORY_DAY_COUNT);
    addEntry(builder, pickItem(engines), dayOffset);
  }
  if (countRecords(builder) < recordCount) {
    addExpense(builder, pickItem(engines), 0);
  }
}

function countRecords({records}: AccountBuilder): number {
  return RECORD_TYPES.reduce((count, type) => count + records[type].length, 0);
}

function getEngineHours(engine: Engine, dayOffset: number): number {
  const runHours = (HISTORY_DAY_COUNT + dayOffset) * ENGINE_HOURS_PER_DAY;
  return roundToDigits(engine.hours + runHours, 1);
}

/** Adds a boat with its reminders and documents, and returns its engine. */
function addFleetBoat(builder: AccountBuilder, name: string): Engine {
  const {getInteger, pickItem} = builder.random;
  const {id: boatId} = builder.addBoat({
    ...pickItem(BOAT_MODELS),
    name,
    year: getInteger(2005, 2016),
    registrationNo: `KI-C ${getInteger(1000, 9999)}`,
    homePort: pickItem(PORT_NAMES),
  });
  const engine = builder.addEngine({
    boatId,
    make: 'Volvo Penta',
    model: 'D2-40',
    horsepower: 40,
    hours: getInteger(0, 900),
    hoursDate: builder.getDate(-HISTORY_DAY_COUNT),
  });
  for (const title of TASK_TITLES.engine) {
    const dayOffset = getInteger(-10, 355);
    builder.addReminder({
      boatId,
      engineId: engine.id,
      title,
      dueDate: builder.getDate(dayOffset),
      dueHours: Math.round(getEngineHours(engine, dayOffset)),
      repeatMonths: 12,
      repeatHours: 250,
    });
  }
  for (const title of TASK_TITLES.boat) {
    const dueDate = builder.getDate(getInteger(-10, 355));
    builder.addReminder({boatId, title, dueDate, repeatMonths: 12});
  }
  for (const documentKind of DOCUMENT_KINDS) {
    const expiryDate = builder.getDate(getInteger(-20, 700));
    builder.addDocument({...documentKind, boatId, expiryDate}, PDF);
  }
  return engine;
}

function addService(
  builder: AccountBuilder,
  engine: Engine,
  dayOffset: number,
): void {
  const {getInteger, pickItem} = builder.random;
  builder.addService({
    boatId: engine.boatId,
    engineId: engine.id,
    date: builder.getDate(dayOffset),
    title: pickItem(TASK_TITLES.engine),
    kind: pickItem(['routine', 'routine', 'repair', 'inspection'] as const),
    costCents: getInteger(2_000, 90_000),
    engineHours: getEngineHours(engine, dayOffset),
    notes: pickItem([null, `Work order ${getInteger(1000, 9999)}.`]),
  });
}

function addTrip(
  builder: AccountBuilder,
  engine: Engine,
  dayOffset: number,
): void {
  const {getInteger, pickItem} = builder.random;
  const fuelUsed = getInteger(10, 40) / 10;
  builder.addTrip({
    boatId: engine.boatId,
    startAt: builder.getDateTime(dayOffset, `09:${getInteger(10, 59)}`),
    endAt: builder.getDateTime(dayOffset, `${getInteger(12, 19)}:30`),
    fromName: pickItem(PORT_NAMES),
    toName: pickItem(PORT_NAMES),
    fuelUsed,
    fuelCostCents: pickItem([null, null, Math.round(fuelUsed * 190)]),
    engineHours: [
      {engineId: engine.id, hours: getEngineHours(engine, dayOffset)},
    ],
  });
}

function addExpense(
  builder: AccountBuilder,
  engine: Engine,
  dayOffset: number,
): void {
  builder.addExpense({
    ...builder.random.pickItem(EXPENSE_KINDS),
    boatId: engine.boatId,
    date: builder.getDate(dayOffset),
    amountCents: builder.random.getInteger(500, 60_000),
  });
}

function addReading(
  builder: AccountBuilder,
  engine: Engine,
  dayOffset: number,
): void {
  builder.addReading(engine, dayOffset, getEngineHours(engine, dayOffset));
}
