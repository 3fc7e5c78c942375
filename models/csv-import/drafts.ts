import type {Expense, Reminder, ServiceRecord, Trip} from '../records';

/** A file names boats and engines. The import plan resolves the names to IDs. */
interface BoatReference {
  boatName: string | null;
}

interface EngineReference {
  engineName: string | null;
}

export interface HoursDraft extends EngineReference {
  hours: number;
}

export type ServiceDraft = BoatReference &
  EngineReference &
  Pick<
    ServiceRecord,
    | 'date'
    | 'title'
    | 'kind'
    | 'costCents'
    | 'currency'
    | 'engineHours'
    | 'notes'
  >;

export type ExpenseDraft = BoatReference &
  Pick<Expense, 'date' | 'amountCents' | 'currency' | 'category' | 'notes'>;

export type TripDraft = BoatReference &
  Omit<Trip, 'id' | 'boatId' | 'engineHours' | 'expenseId'> & {
    engineHours: HoursDraft[];
  };

export type ReminderDraft = BoatReference &
  EngineReference &
  Pick<
    Reminder,
    | 'title'
    | 'dueDate'
    | 'dueHours'
    | 'repeatMonths'
    | 'repeatHours'
    | 'leadDays'
    | 'completedDate'
  >;

export interface DraftByType {
  service: ServiceDraft;
  expense: ExpenseDraft;
  trip: TripDraft;
  reminder: ReminderDraft;
}
