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

const SERVICES: ServiceRow[] = [
  [-45, 'repair', 'Replace trim tab actuator', 34_800],
  [-260, 'repair', 'Gelcoat repair at the bow', 42_000],
  [-402, 'inspection', 'Check fire extinguishers', 4_500],
];

const TRIPS: TripRow[] = [
  [-1, '14:20', '15:50', 'Eckernförde', 'Laboe', 61, [510.2, 498.7]],
  [
    -2,
    '10:00',
    '11:35',
    'Laboe',
    'Eckernförde',
    64.5,
    [508.7, 497.2],
    {fuelCostCents: 12_580},
  ],
  [-15, '15:10', '17:15', 'Heiligenhafen', 'Laboe', 88, [507.1, 495.6]],
  [
    -16,
    '09:30',
    '11:30',
    'Laboe',
    'Heiligenhafen',
    84,
    [505, 493.5],
    {fuelCostCents: 16_380},
  ],
];

const EXPENSES: ExpenseRow[] = [
  [-52, 'fuel', 'Petrol, 210 L', 40_740],
  [-105, 'insurance', 'Third-party premium', 21_400],
  [-290, 'fuel', 'Petrol, 185 L', 34_970],
  [-335, 'fuel', 'Petrol, 240 L', 45_120],
  [-388, 'equipment', 'Handheld VHF radio', 17_900],
  [-470, 'insurance', 'Third-party premium', 19_800],
];

const POLICY_PAGE = buildPage('Baltic Yacht Mutual', 'Third-party cover', {
  'Policy number': 'BY-311-40952',
  Vessel: 'Kittiwake, Jeanneau Merry Fisher 895',
  'Third-party liability': 'EUR 10,000,000',
  'Annual premium': 'EUR 214.00',
});
const LICENCE_PAGE = buildPage('Maritime Radio Office', 'Ship radio licence', {
  Vessel: 'Kittiwake',
  Registration: 'KI-M 1377',
  Equipment: 'VHF with DSC, AIS class B',
});

export function addKittiwake(builder: AccountBuilder): void {
  const {id: boatId} = builder.addBoat({
    name: 'Kittiwake',
    make: 'Jeanneau',
    model: 'Merry Fisher 895',
    year: 2020,
    hullId: 'FR-SPBMF214C020',
    registrationNo: 'KI-M 1377',
    lengthM: 8.9,
    homePort: 'Laboe',
  });
  const outboard = {
    boatId,
    make: 'Yamaha',
    model: 'F150',
    horsepower: 150,
    fuelType: 'petrol',
  } as const;
  const port = builder.addEngine({
    ...outboard,
    position: 'Port',
    serialNo: '63P-1184406',
    hours: 322,
  });
  const starboard = builder.addEngine({
    ...outboard,
    position: 'Starboard',
    serialNo: '63P-1184391',
    hours: 320.5,
  });
  builder.addReading(port, -17, 503);
  builder.addReading(starboard, -17, 491.5);
  builder.addPhoto(boatId, -16, {
    boat: 'motorboat',
    light: 'morning',
    boatScale: 1.3,
  });

  addOutboardService(builder, port, 417.9);
  addOutboardService(builder, starboard, 416.5);
  addServiceRows(builder, boatId, SERVICES);
  addTripRows(builder, boatId, [port, starboard], TRIPS);
  addExpenseRows(builder, boatId, EXPENSES);
  addMonthlyMooring(builder, {boatId, amountCents: 26_500, notes: 'Berth 52'});

  builder.addDocument(
    {
      boatId,
      type: 'insurance',
      title: 'Third-party cover',
      issueDate: builder.getDate(-105),
      expiryDate: builder.getDate(261),
    },
    {kind: 'pdf', pages: [POLICY_PAGE]},
  );
  builder.addDocument(
    {
      boatId,
      type: 'registration',
      title: 'Radio licence',
      issueDate: builder.getDate(-379),
      expiryDate: builder.getDate(-14),
    },
    {kind: 'scan', page: LICENCE_PAGE},
  );
}

/** Adds the last service, done at `engineHours`, and the reminder for the next. */
function addOutboardService(
  builder: AccountBuilder,
  engine: Engine,
  engineHours: number,
): void {
  const task = {
    boatId: engine.boatId,
    engineId: engine.id,
    title: '100-hour service',
  };
  builder.addService({
    ...task,
    date: builder.getDate(-90),
    costCents: 38_900,
    engineHours,
  });
  builder.addReminder({
    ...task,
    dueDate: builder.getDate(276),
    dueHours: engineHours + 100,
    repeatMonths: 12,
    repeatHours: 100,
    createdAt: builder.getDateTime(-90),
  });
}
