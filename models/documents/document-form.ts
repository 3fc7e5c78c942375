import * as z from 'zod';
import {addMonths, countDaysBetween, type IsoDate} from '../dates';
import {
  createBoatIdSchema,
  createTextSchema,
  requireValue,
  type SchemaContext,
} from '../field-schemas';
import {
  createAttachmentsSchema,
  type AttachmentsValue,
} from '../files/attachments';
import {removeExtension, truncateText} from '../files/file-name';
import {MAX_TITLE_LENGTH, type Document} from '../records';
import {DOCUMENT_TYPES} from './document-order';

const DEFAULT_TERM_MONTHS = 12;
const AVERAGE_MONTH_DAYS = 365.25 / 12;

type DocumentDates = Pick<Document, 'issueDate' | 'expiryDate'>;

export type DocumentFormValues = DocumentDates &
  Pick<Document, 'boatId' | 'type' | 'title'> & {pages: AttachmentsValue};

export function createDocument(id: string, boatId: string): Document {
  return {
    id,
    boatId,
    type: 'insurance',
    title: '',
    issueDate: null,
    expiryDate: null,
    attachmentId: '',
    previousDocumentId: null,
  };
}

export function createRenewal(
  id: string,
  previous: Document,
  today: IsoDate,
): Document {
  return {
    ...createDocument(id, previous.boatId),
    ...getRenewalDates(previous, today),
    type: previous.type,
    title: previous.title,
    previousDocumentId: previous.id,
  };
}

/** Suggests the following term of equal length, or one from today if that has passed too. */
function getRenewalDates(
  {issueDate, expiryDate}: DocumentDates,
  today: IsoDate,
): DocumentDates {
  if (expiryDate === null) {
    return {issueDate: today, expiryDate: null};
  }
  const termDays = issueDate ? countDaysBetween(issueDate, expiryDate) : 0;
  const termMonths =
    Math.round(termDays / AVERAGE_MONTH_DAYS) || DEFAULT_TERM_MONTHS;
  const nextExpiryDate = addMonths(expiryDate, termMonths);
  if (nextExpiryDate < today) {
    return {issueDate: today, expiryDate: addMonths(today, termMonths)};
  }
  return {
    issueDate: issueDate && addMonths(issueDate, termMonths),
    expiryDate: nextExpiryDate,
  };
}

export function suggestTitle(fileName: string): string {
  return truncateText(
    removeExtension(fileName).replace(/_+/g, ' '),
    MAX_TITLE_LENGTH,
  );
}

export function getDocumentFormValues(
  {boatId, type, title, issueDate, expiryDate}: Document,
  pages: AttachmentsValue,
): DocumentFormValues {
  return {boatId, type, title, issueDate, expiryDate, pages};
}

function hasOrderedDates({issueDate, expiryDate}: DocumentDates): boolean {
  return issueDate === null || expiryDate === null || issueDate <= expiryDate;
}

export function createDocumentFormSchema(
  context: SchemaContext,
): z.ZodType<DocumentFormValues, DocumentFormValues> {
  const {t} = context;
  return z
    .object({
      boatId: createBoatIdSchema(context),
      type: z.enum(DOCUMENT_TYPES),
      title: requireValue(
        createTextSchema(context),
        t('validation.titleRequired'),
      ),
      issueDate: z.string().nullable(),
      expiryDate: z.string().nullable(),
      pages: createAttachmentsSchema(context).refine(
        pages => pages.files.length > 0,
        t('documents.form.pagesRequired'),
      ),
    })
    .refine(hasOrderedDates, {
      path: ['expiryDate'],
      error: t('documents.form.expiryBeforeIssue'),
      // Otherwise zod skips this check while another field has an error.
      when: () => true,
    });
}
