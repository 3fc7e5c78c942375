import {
  buildDocumentChanges,
  buildDocumentDeletion,
} from '../../models/documents/document-changes';
import type {AttachmentsValue} from '../../models/files/attachments';
import type {Document} from '../../models/records';
import {selectOwnerAttachments} from '../files/file-selectors';
import {commitChanges} from '../records/commit-changes';
import {tryCommitChanges} from '../records/try-commit-changes';
import type {AppThunk} from '../store-types';
import {selectRenewalByDocumentId} from './document-selectors';

export function saveDocument(
  document: Document,
  pages: AttachmentsValue,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const storedPages = selectOwnerAttachments(getState(), document.id);
    return dispatch(
      commitChanges(buildDocumentChanges(document, storedPages, pages)),
    );
  };
}

export function deleteDocument(document: Document): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const pages = selectOwnerAttachments(getState(), document.id);
    const renewal = selectRenewalByDocumentId(getState()).get(document.id);
    return dispatch(
      tryCommitChanges(buildDocumentDeletion(document, pages, renewal)),
    );
  };
}
