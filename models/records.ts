import type {components} from '../services/api-types.gen';

export type ApiSchemas = components['schemas'];

export type Attachment = ApiSchemas['Attachment'];
export type Boat = ApiSchemas['Boat'];
export type Document = ApiSchemas['Document'];
export type Engine = ApiSchemas['Engine'];
export type EngineHoursReading = ApiSchemas['EngineHoursReading'];
export type Expense = ApiSchemas['Expense'];
export type Photo = ApiSchemas['Photo'];
export type Reminder = ApiSchemas['Reminder'];
export type ServiceRecord = ApiSchemas['ServiceRecord'];
export type Trip = ApiSchemas['Trip'];

export type MimeType = ApiSchemas['MimeType'];

export interface RecordByType {
  boat: Boat;
  engine: Engine;
  engineHoursReading: EngineHoursReading;
  reminder: Reminder;
  service: ServiceRecord;
  trip: Trip;
  expense: Expense;
  document: Document;
  photo: Photo;
  attachment: Attachment;
}

export type RecordType = keyof RecordByType;
export type AnyRecord = RecordByType[RecordType];

/** Owners come before the records that they own. */
export const RECORD_TYPES: readonly RecordType[] = [
  'boat',
  'engine',
  'engineHoursReading',
  'reminder',
  'service',
  'trip',
  'expense',
  'document',
  'photo',
  'attachment',
];

export const MAX_BOAT_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 4000;

export function getBoatId(record: AnyRecord): string {
  return 'boatId' in record ? record.boatId : record.id;
}
