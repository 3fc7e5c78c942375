import type {TFunction} from 'i18next';
import type {IsoDate} from '../../dates';
import type {CurrentHours} from '../../engines/engine-hours';
import {isPdf} from '../../files/file-record';
import type {Formatters} from '../../formatters';
import type {AccountSettings, Language} from '../../locale';
import type {ReminderStatus} from '../../maintenance/reminder-state';
import type {Attachment, Boat, Engine, ServiceRecord} from '../../records';
import type {OmissionReason, ReportOptions} from '../export-job';

// The HTML holds every image as base64 in one string, which is copied several
// times on its way to the web view. These limits bound that string.
export const MAX_RECEIPT_IMAGE_COUNT = 60;
export const MAX_RECEIPT_IMAGES_SIZE_MB = 9;
export const RECEIPT_EDGE_PX = 1200;
export const COVER_EDGE_PX = 1600;

export interface ServiceReceipt {
  service: ServiceRecord;
  file: Attachment;
}

export interface ReceiptImage {
  service: ServiceRecord;
  /** Counts from 1. The service's row refers to the image by it. */
  number: number;
  dataUri: string;
}

export interface OmittedReceipt {
  service: ServiceRecord;
  reason: OmissionReason;
}

export interface ReportRecords {
  boat: Boat;
  engines: readonly Engine[];
  currentHoursByEngineId: ReadonlyMap<string, CurrentHours>;
  /** Newest first. */
  services: readonly ServiceRecord[];
  /** In the order of `services`. */
  receipts: readonly ServiceReceipt[];
  /** Earliest first. */
  reminderStatuses: readonly ReminderStatus[];
  settings: AccountSettings;
  today: IsoDate;
}

/** Both lists are empty in a report without receipt images. */
export interface ReceiptAppendix {
  receiptImages: ReceiptImage[];
  omittedReceipts: OmittedReceipt[];
}

/** Everything from which the service history is rendered. */
export interface Report extends ReportRecords, ReceiptAppendix {
  options: ReportOptions;
  /** Null shows the illustration. */
  coverDataUri: string | null;
  language: Language;
  formatters: Formatters;
  t: TFunction;
}

export function listImageFiles(
  receipts: readonly ServiceReceipt[],
): Attachment[] {
  return receipts.map(({file}) => file).filter(file => !isPdf(file));
}

export function listEmbeddableFiles(
  receipts: readonly ServiceReceipt[],
): Attachment[] {
  return listImageFiles(receipts).slice(0, MAX_RECEIPT_IMAGE_COUNT);
}
