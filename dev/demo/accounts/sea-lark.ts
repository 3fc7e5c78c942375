import {addMonths} from '../../../models/dates';
import {getSuccessorId} from '../../../models/maintenance/reminder-completion';
import type {Engine} from '../../../models/records';
import type {AccountBuilder} from '../account-builder';
import {
  addExpenseRows,
  addMonthlyMooring,
  addServiceRows,
  addTripRows,
  buildPage,
  type ExpenseRow,
  type ServiceRow,
  type TripRow,
} from './demo-rows';
import {addSeaLarkDocuments} from './sea-lark-documents';

const SERVICES: ServiceRow[] = [
  [-27, 'inspection', 'Rig inspection', 16_000],
  [-66, 'routine', 'Antifouling, two coats', 61_500],
  [-118, 'repair', 'Restitch genoa UV strip', 28_500],
  [-205, 'routine', 'Service winches', null],
  [-298, 'repair', 'Replace bilge pump switch', 6_490],
  [-360, 'routine', 'Replace anodes', 8_900],
  [-430, 'routine', 'Antifouling, two coats', 57_000],
];

const LAST_TRIP_FIELDS = {
  startLat: 54.8531,
  startLng: 10.5236,
  endLat: 54.3397,
  endLng: 10.1586,
  fuelCostCents: 1_620,
  notes: 'SW 4, easing after noon. Motored from Kiel lighthouse.',
};

const TRIPS: TripRow[] = [
  [-3, '08:50', '16:00', 'Marstal', 'Kiel', 8.4, [1262.4], LAST_TRIP_FIELDS],
  [-5, '09:40', '15:45', 'Sønderborg', 'Marstal', 2.9, [1259.2]],
  [-7, '08:30', '16:10', 'Kiel', 'Sønderborg', 6, [1258.1]],
  [-22, '11:00', '15:30', 'Maasholm', 'Kiel', 2.2, [1255.7]],
  [-23, '10:10', '15:00', 'Kiel', 'Maasholm', 3.5, [1254.8]],
  [-312, '07:45', '14:20', 'Bagenkop', 'Kiel', 9.6, [1073.5]],
  [-314, '09:15', '15:05', 'Svendborg', 'Bagenkop', 5.1, [1069.8]],
  [-317, '06:30', '17:15', 'Kiel', 'Svendborg', 9.9, [1067.8]],
];

const EXPENSES: ExpenseRow[] = [
  [-5, 'mooring', 'Marstal, two nights', 34_000, 'DKK'],
  [-7, 'mooring', 'Sønderborg, two nights', 30_000, 'DKK'],
  [-8, 'fuel', 'Diesel, 94 L', 18_200],
  [-30, 'fuel', 'Diesel, 118 L', 22_500],
  [-62, 'other', 'Crane and launch', 19_000],
  [-84, 'equipment', 'Two lifejackets', 31_800],
  [-140, 'other', 'Sailing club fee', 26_000],
  [-228, 'other', 'Haul-out and hull wash', 27_500],
  [-275, 'fuel', 'Diesel, 102 L', 18_870],
  [-316, 'mooring', 'Svendborg, three nights', 69_000, 'DKK'],
  [-345, 'insurance', 'Hull and liability premium', 89_000],
  [-372, 'fuel', 'Diesel, 88 L', 15_930],
  [-410, 'equipment', 'Chartplotter', 114_900],
  [-505, 'other', 'Sailing club fee', 24_000],
];

export function addSeaLark(builder: AccountBuilder): void {
  const {id: boatId} = builder.addBoat({
    name: 'Sea Lark',
    make: 'Hallberg-Rassy',
    model: '342',
    year: 2009,
    hullId: 'SE-HRM34187D909',
    registrationNo: 'KI-S 4821',
    lengthM: 10.32,
    homePort: 'Kiel',
  });
  const engine = builder.addEngine({
    boatId,
    make: 'Yanmar',
    model: '3YM30',
    serialNo: 'E14872',
    horsepower: 29,
    hours: 1012,
  });
  builder.addReading(engine, -318, 1064);
  builder.addReading(engine, -24, 1253.4);

  builder.addPhoto(boatId, -317, {
    boat: 'sailboat',
    light: 'noon',
    boatScale: 1,
  });
  builder.addPhoto(boatId, -23, {
    boat: 'sailboat',
    light: 'sunset',
    boatScale: 0.7,
  });
  builder.addPhoto(boatId, -7, {
    boat: 'sailboat',
    light: 'morning',
    boatScale: 1.3,
  });
  builder.addPhoto(boatId, -5, {
    boat: 'sailboat',
    light: 'dusk',
    boatScale: 0.55,
  });

  addOilChange(builder, engine);
  addOtherReminders(builder, engine);
  addRecordsWithReceipts(builder, engine);
  addServiceRows(builder, boatId, SERVICES);
  addTripRows(builder, boatId, [engine], TRIPS);
  addExpenseRows(builder, boatId, EXPENSES);
  addMonthlyMooring(builder, {boatId, amountCents: 42_000, notes: 'Berth C14'});
  addSeaLarkDocuments(builder, boatId);
}

/** Adds a completed reminder, its service, and its successor, which is overdue by hours. */
function addOilChange(builder: AccountBuilder, engine: Engine): void {
  const task = {
    boatId: engine.boatId,
    engineId: engine.id,
    title: 'Engine oil and filter',
  };
  const repeatingTask = {...task, repeatMonths: 12, repeatHours: 150};
  const date = builder.getDate(-242);
  const completedReminder = builder.addReminder({
    ...repeatingTask,
    dueDate: date,
    dueHours: 1110,
    completedDate: date,
  });
  completedReminder.completedByServiceId = builder.addService({
    ...task,
    date,
    reminderId: completedReminder.id,
    costCents: 9_640,
    engineHours: 1100,
    notes: '15W-40, 2.8 L. New drain washer.',
  }).id;
  builder.addReminder({
    ...repeatingTask,
    id: getSuccessorId(completedReminder),
    dueDate: addMonths(date, 12),
    dueHours: 1250,
    createdAt: builder.getDateTime(-242),
  });
}

function addOtherReminders(builder: AccountBuilder, engine: Engine): void {
  const {boatId, id: engineId} = engine;
  builder.addReminder({
    boatId,
    title: 'Replace anodes',
    dueDate: builder.getDate(5),
    repeatMonths: 12,
  });
  builder.addReminder({
    boatId,
    title: 'Service liferaft',
    dueDate: builder.getDate(67),
    repeatMonths: 36,
    leadDays: 30,
  });
  builder.addReminder({
    boatId,
    title: 'Antifouling',
    dueDate: builder.getDate(300),
    repeatMonths: 12,
    leadDays: 21,
  });
  builder.addReminder({
    boatId,
    engineId,
    title: 'Check valve clearance',
    dueHours: 1500,
    repeatHours: 500,
  });
}

function addRecordsWithReceipts(builder: AccountBuilder, engine: Engine): void {
  const {boatId, id: engineId} = engine;
  const service = builder.addService({
    boatId,
    engineId,
    date: builder.getDate(-11),
    title: 'Impeller and coolant',
    costCents: 24_000,
    engineHours: 1255.7,
    notes: 'The old impeller had two cracked vanes. Spare in the chart table.',
  });
  const invoice = buildPage('Fjord Marine Service', 'Invoice 2291', {
    Date: service.date,
    'Impeller kit': 'EUR 48.50',
    'Coolant, 5 L': 'EUR 41.50',
    'Labour, 2 h': 'EUR 150.00',
    Total: 'EUR 240.00',
  });
  builder.addAttachment(
    {
      boatId,
      ownerType: 'service',
      ownerId: service.id,
      fileName: 'Invoice 2291.pdf',
    },
    {kind: 'pdf', pages: [invoice]},
  );

  const expense = builder.addExpense({
    boatId,
    date: builder.getDate(-9),
    category: 'equipment',
    notes: 'Fenders and mooring lines',
    amountCents: 18_500,
  });
  const receipt = buildPage('Harbour Chandlery', 'Receipt', {
    Date: expense.date,
    'Two fenders': 'EUR 98.00',
    'Two mooring lines, 12 m': 'EUR 87.00',
    Total: 'EUR 185.00',
  });
  builder.addAttachment(
    {boatId, ownerType: 'expense', ownerId: expense.id},
    {kind: 'scan', page: receipt},
  );
}
