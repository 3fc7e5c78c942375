import {createBoat} from '../../models/boats/boat-form';
import {
  addDays,
  getIsoDate,
  type IsoDate,
  type IsoDateTime,
} from '../../models/dates';
import {createDocument} from '../../models/documents/document-form';
import {createEngine} from '../../models/engines/engine-form';
import {createExpense} from '../../models/expenses/expense-form';
import {createReminder} from '../../models/maintenance/reminder-form';
import {createService} from '../../models/maintenance/service-form';
import {upsertRecord, type RecordChange} from '../../models/record-changes';
import {
  RECORD_TYPES,
  type Attachment,
  type Boat,
  type Document,
  type Engine,
  type Expense,
  type RecordByType,
  type RecordType,
  type Reminder,
  type ServiceRecord,
  type Trip,
} from '../../models/records';
import {createTrip} from '../../models/trips/trip-form';
import {generateIdFrom} from '../fakes/generate-id';
import type {PhotoScene, SampleContent} from './files/sample-content';
import {createRandom} from './random';

const CURRENCY = 'EUR';
const CREATION_DAY_OFFSET = -550;
// Replaced by the real values when the file is rendered and stored.
const UNRENDERED_FILE = {storageKey: null, sizeBytes: 1};

export type AccountRecords = {[Type in RecordType]: RecordByType[Type][]};

type Fields<Target, Required extends keyof Target> = Partial<Target> &
  Pick<Target, Required>;

/** Collects the records of a sample account, with IDs that are the same in each run. */
export class AccountBuilder {
  readonly today: IsoDate;
  readonly random = createRandom(2027);
  readonly contentByFileId = new Map<string, SampleContent>();
  readonly records: AccountRecords = {
    boat: [],
    engine: [],
    engineHoursReading: [],
    reminder: [],
    service: [],
    trip: [],
    expense: [],
    document: [],
    photo: [],
    attachment: [],
  };
  // moment would dominate the time to generate 200,000 records.
  private readonly dateByDayOffset = new Map<number, IsoDate>();

  constructor(today: IsoDate) {
    this.today = today;
  }

  /** `dayOffset` counts from today, and is negative for the past. */
  getDate(dayOffset: number): IsoDate {
    const date =
      this.dateByDayOffset.get(dayOffset) ?? addDays(this.today, dayOffset);
    this.dateByDayOffset.set(dayOffset, date);
    return date;
  }

  getDateTime(dayOffset: number, time = '12:00'): IsoDateTime {
    return `${this.getDate(dayOffset)}T${time}:00+02:00`;
  }

  addBoat(fields: Fields<Boat, 'name'>): Boat {
    const createdAt = this.getDateTime(
      CREATION_DAY_OFFSET + this.records.boat.length,
    );
    return this.addRecord('boat', {
      ...createBoat(this.generateId(), createdAt),
      ...fields,
    });
  }

  addEngine(fields: Fields<Engine, 'boatId' | 'hours'>): Engine {
    const createdAt = this.getDateTime(
      CREATION_DAY_OFFSET + this.records.engine.length,
    );
    return this.addRecord('engine', {
      ...createEngine(this.generateId(), fields.boatId, createdAt),
      hoursDate: this.getDate(CREATION_DAY_OFFSET),
      ...fields,
    });
  }

  addReading(engine: Engine, dayOffset: number, hours: number): void {
    this.addRecord('engineHoursReading', {
      id: this.generateId(),
      boatId: engine.boatId,
      engineId: engine.id,
      date: this.getDate(dayOffset),
      hours,
    });
  }

  addReminder(fields: Fields<Reminder, 'boatId' | 'title'>): Reminder {
    return this.addRecord('reminder', {
      ...createReminder(
        {id: this.generateId(), boatId: fields.boatId, engineId: null},
        this.getDateTime(CREATION_DAY_OFFSET),
      ),
      ...fields,
    });
  }

  /** A cost also adds the linked expense. */
  addService(
    fields: Fields<ServiceRecord, 'boatId' | 'date' | 'title'>,
  ): ServiceRecord {
    const service = this.addRecord('service', {
      ...createService({
        id: this.generateId(),
        boatId: fields.boatId,
        date: fields.date,
        engineId: null,
        engineHours: null,
        currency: CURRENCY,
      }),
      kind: 'routine',
      ...fields,
    });
    if (service.costCents) {
      service.expenseId = this.addExpense({
        boatId: service.boatId,
        date: service.date,
        amountCents: service.costCents,
        category: service.kind === 'repair' ? 'repair' : 'maintenance',
        sourceType: 'service',
        sourceId: service.id,
      }).id;
    }
    return service;
  }

  /** A fuel cost also adds the linked expense. */
  addTrip(fields: Fields<Trip, 'boatId' | 'startAt' | 'fromName'>): void {
    const trip = this.addRecord('trip', {
      ...createTrip({id: this.generateId(), currency: CURRENCY, ...fields}),
      ...fields,
    });
    if (trip.fuelCostCents) {
      trip.expenseId = this.addExpense({
        boatId: trip.boatId,
        date: getIsoDate(trip.startAt),
        amountCents: trip.fuelCostCents,
        category: 'fuel',
        sourceType: 'trip',
        sourceId: trip.id,
      }).id;
    }
  }

  addExpense(
    fields: Fields<Expense, 'boatId' | 'date' | 'amountCents' | 'category'>,
  ): Expense {
    return this.addRecord('expense', {
      ...createExpense({id: this.generateId(), currency: CURRENCY, ...fields}),
      ...fields,
    });
  }

  addDocument(
    fields: Fields<Document, 'boatId' | 'type' | 'title'>,
    firstPage: SampleContent,
    ...otherPages: SampleContent[]
  ): void {
    const id = this.generateId();
    const owner = {
      boatId: fields.boatId,
      ownerType: 'document',
      ownerId: id,
    } as const;
    const fileName = firstPage.kind === 'pdf' ? `${fields.title}.pdf` : null;
    this.addRecord('document', {
      ...createDocument(id, fields.boatId),
      attachmentId: this.addAttachment({...owner, fileName}, firstPage).id,
      ...fields,
    });
    otherPages.forEach((page, index) =>
      this.addAttachment({...owner, sortIndex: index + 1}, page),
    );
  }

  addAttachment(
    fields: Fields<Attachment, 'boatId' | 'ownerType' | 'ownerId'>,
    content: SampleContent,
  ): Attachment {
    return this.addRecord('attachment', {
      ...UNRENDERED_FILE,
      id: this.addContent(content),
      mime: content.kind === 'pdf' ? 'application/pdf' : 'image/jpeg',
      fileName: null,
      sortIndex: 0,
      ...fields,
    });
  }

  addPhoto(boatId: string, dayOffset: number, scene: PhotoScene): void {
    this.addRecord('photo', {
      ...UNRENDERED_FILE,
      id: this.addContent({kind: 'photo', scene}),
      boatId,
      mime: 'image/jpeg',
      takenAt: this.getDateTime(dayOffset),
    });
  }

  private addContent(content: SampleContent): string {
    const fileId = this.generateId();
    this.contentByFileId.set(fileId, content);
    return fileId;
  }

  private addRecord<Type extends RecordType>(
    type: Type,
    record: RecordByType[Type],
  ): RecordByType[Type] {
    this.records[type].push(record);
    return record;
  }

  private generateId(): string {
    return generateIdFrom(this.random.getFraction);
  }
}

export function buildUpsertChanges(records: AccountRecords): RecordChange[] {
  return RECORD_TYPES.flatMap(type =>
    records[type].map(record => upsertRecord(type, record)),
  );
}
