import {generateId} from '../../dev/fakes/generate-id';
import type {
  Attachment,
  Boat,
  Document,
  Engine,
  EngineHoursReading,
  Expense,
  Photo,
  Reminder,
  ServiceRecord,
  Trip,
} from '../../models/records';

/** The date of the fake clock. */
export const TODAY = '2027-06-14';
/** The default boat and engine, which the other builders refer to. */
export const BOAT_ID = 'b0a70000-0000-4000-8000-000000000001';
export const ENGINE_ID = 'e0610000-0000-4000-8000-000000000001';

const CREATED_AT = '2027-01-01T12:00:00+00:00';

export function buildBoat(overrides: Partial<Boat> = {}): Boat {
  return {
    id: BOAT_ID,
    name: 'Sea Lark',
    make: null,
    model: null,
    year: null,
    hullId: null,
    registrationNo: null,
    lengthM: null,
    homePort: null,
    coverPhotoId: null,
    archivedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildOtherBoat(overrides: Partial<Boat> = {}): Boat {
  return buildBoat({id: generateId(), name: 'Kittiwake', ...overrides});
}

export function buildEngine(overrides: Partial<Engine> = {}): Engine {
  return {
    id: ENGINE_ID,
    boatId: BOAT_ID,
    position: null,
    make: 'Yanmar',
    model: '3YM30',
    serialNo: null,
    horsepower: null,
    fuelType: 'diesel',
    hours: 100,
    hoursDate: '2027-06-01',
    meterReplacements: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReading(
  overrides: Partial<EngineHoursReading> = {},
): EngineHoursReading {
  return {
    id: generateId(),
    boatId: BOAT_ID,
    engineId: ENGINE_ID,
    date: TODAY,
    hours: 120,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: generateId(),
    boatId: BOAT_ID,
    engineId: null,
    title: 'Oil change',
    dueDate: '2027-09-01',
    dueHours: null,
    repeatMonths: null,
    repeatHours: null,
    leadDays: 7,
    completedDate: null,
    completedByServiceId: null,
    reopenCount: 0,
    templateTaskId: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildService(
  overrides: Partial<ServiceRecord> = {},
): ServiceRecord {
  return {
    id: generateId(),
    boatId: BOAT_ID,
    engineId: null,
    reminderId: null,
    date: TODAY,
    title: 'Water pump',
    kind: 'repair',
    costCents: null,
    currency: 'EUR',
    engineHours: null,
    notes: null,
    expenseId: null,
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: generateId(),
    boatId: BOAT_ID,
    startAt: '2027-06-11T09:00:00+02:00',
    endAt: null,
    fromName: 'Kiel',
    toName: 'Marstal',
    startLat: null,
    startLng: null,
    endLat: null,
    endLng: null,
    fuelUsed: null,
    fuelCostCents: null,
    currency: 'EUR',
    engineHours: [],
    notes: null,
    expenseId: null,
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    id: generateId(),
    boatId: BOAT_ID,
    date: TODAY,
    amountCents: 5000,
    currency: 'EUR',
    category: 'fuel',
    notes: null,
    sourceType: 'manual',
    sourceId: null,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    id: generateId(),
    boatId: BOAT_ID,
    type: 'insurance',
    title: 'Hull and liability',
    issueDate: null,
    expiryDate: null,
    attachmentId: generateId(),
    previousDocumentId: null,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    id: generateId(),
    boatId: BOAT_ID,
    storageKey: null,
    mime: 'image/jpeg',
    sizeBytes: 1024,
    takenAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAttachment(
  overrides: Pick<Attachment, 'ownerType' | 'ownerId'> & Partial<Attachment>,
): Attachment {
  return {
    id: generateId(),
    boatId: BOAT_ID,
    storageKey: null,
    mime: 'application/pdf',
    sizeBytes: 1024,
    fileName: 'Invoice.pdf',
    sortIndex: 0,
    ...overrides,
  };
}
