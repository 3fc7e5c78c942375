import {createSelector} from '@reduxjs/toolkit';
import {compareStrings, groupByKey} from '../../models/collections';
import {
  createDocument,
  createRenewal,
} from '../../models/documents/document-form';
import {sortDocuments} from '../../models/documents/document-order';
import {
  countUrgentDocuments,
  getExpiryStatus,
  getLastUrgentDate,
  hasExpiryDate,
  type DatedDocument,
  type DocumentCounts,
  type ExpiryStatus,
} from '../../models/documents/expiry';
import type {Attachment, Document} from '../../models/records';
import {getValue} from '../bucket-table';
import {selectToday} from '../device/device-slice';
import {selectAttachmentsByOwnerId} from '../files/file-selectors';
import {
  filterByBoat,
  selectActiveBoats,
  selectDefaultBoatId,
  selectSelectedBoatId,
} from '../records/boat-selection';
import {selectRecord, selectRecords} from '../records/record-selectors';
import type {RootState} from '../store-types';

function selectDocuments(state: RootState): readonly Document[] {
  return selectRecords(state, 'document');
}

/** The record that Document edit starts from: a renewal of `previousDocumentId`, or a blank one. */
export function selectNewDocument(
  state: RootState,
  id: string,
  previousDocumentId: string | undefined,
): Document {
  const previous = selectRecord(state, 'document', previousDocumentId);
  return previous
    ? createRenewal(id, previous, selectToday(state))
    : createDocument(id, selectDefaultBoatId(state) ?? '');
}

/** Maps the ID of each renewed document to the document that replaces it. */
export const selectRenewalByDocumentId = createSelector(
  [selectDocuments],
  (documents): ReadonlyMap<string, Document> => {
    const renewalById = new Map<string, Document>();
    for (const document of documents) {
      if (document.previousDocumentId !== null) {
        renewalById.set(document.previousDocumentId, document);
      }
    }
    return renewalById;
  },
);

/** Documents of all boats whose expiry matters: not renewed, and their boat not archived. */
export const selectAlertingDocuments = createSelector(
  [selectDocuments, selectRenewalByDocumentId, selectActiveBoats],
  (documents, renewalById, activeBoats): readonly DatedDocument[] => {
    const activeBoatIds = new Set(activeBoats.map(boat => boat.id));
    return documents
      .filter(hasExpiryDate)
      .filter(
        ({id, boatId}) => activeBoatIds.has(boatId) && !renewalById.has(id),
      );
  },
);

const selectUrgentDocumentsOfAllBoats = createSelector(
  [selectAlertingDocuments, selectToday],
  (documents, today): DatedDocument[] => {
    const lastUrgentDate = getLastUrgentDate(today);
    return documents.filter(({expiryDate}) => expiryDate <= lastUrgentDate);
  },
);

const selectUrgentDocumentIds = createSelector(
  [selectUrgentDocumentsOfAllBoats],
  documents => new Set(documents.map(document => document.id)),
);

/** A renewed document, or one of an archived boat, stays `valid`: it needs no attention. */
export function selectExpiryStatus(
  state: RootState,
  {id, expiryDate}: Document,
): ExpiryStatus {
  return expiryDate !== null && selectUrgentDocumentIds(state).has(id)
    ? getExpiryStatus(expiryDate, selectToday(state))
    : 'valid';
}

/** Has no entry for a boat without an expired or soon expiring document. */
export const selectDocumentCountsByBoatId = createSelector(
  [selectUrgentDocumentsOfAllBoats, selectToday],
  (documents, today): ReadonlyMap<string, DocumentCounts> => {
    const countsByBoatId = new Map<string, DocumentCounts>();
    for (const [boatId, group] of groupByKey(documents, item => item.boatId)) {
      countsByBoatId.set(boatId, countUrgentDocuments(group, today));
    }
    return countsByBoatId;
  },
);

/** Counts the badges of `documents`. */
export const selectDocumentCounts = createSelector(
  [
    (_state: RootState, documents: readonly Document[]) => documents,
    selectUrgentDocumentIds,
    selectToday,
  ],
  (documents, urgentIds, today): DocumentCounts =>
    countUrgentDocuments(
      documents.filter(({id}) => urgentIds.has(id)).filter(hasExpiryDate),
      today,
    ),
);

/** The selected boats' documents that are expired or expire soon, earliest first. */
export const selectUrgentDocuments = createSelector(
  [selectUrgentDocumentsOfAllBoats, selectSelectedBoatId],
  (documents, boatId): DatedDocument[] =>
    [...filterByBoat(documents, boatId)].sort((first, second) =>
      compareStrings(first.expiryDate, second.expiryDate),
    ),
);

export function selectUrgentDocumentCount(state: RootState): number {
  return selectUrgentDocuments(state).length;
}

/** The selected boats' documents in the order of the list. */
export const selectListedDocuments = createSelector(
  [selectDocuments, selectRenewalByDocumentId, selectSelectedBoatId],
  (documents, renewalById, boatId): Document[] =>
    sortDocuments(filterByBoat(documents, boatId), document =>
      renewalById.has(document.id),
    ),
);

/** Document pages whose file is not on this device. */
export const selectMissingPages = createSelector(
  [
    (state: RootState) => selectRecords(state, 'attachment'),
    (state: RootState) => state.localFiles,
  ],
  (attachments, localFiles): Attachment[] =>
    attachments.filter(
      ({id, ownerType}) =>
        ownerType === 'document' && !getValue(localFiles, id),
    ),
);

/** The listed documents that would not open completely without a connection. */
export const selectUnavailableDocumentIds = createSelector(
  [selectListedDocuments, selectMissingPages, selectAttachmentsByOwnerId],
  (documents, missingPages, pagesByDocumentId): ReadonlySet<string> => {
    const incompleteIds = new Set(missingPages.map(page => page.ownerId));
    return new Set(
      documents
        .map(({id}) => id)
        .filter(id => incompleteIds.has(id) || !pagesByDocumentId.has(id)),
    );
  },
);
