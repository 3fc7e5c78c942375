import {compareStrings} from '../collections';
import type {Document} from '../records';
import {normalizeSearchText} from '../search';

export type DocumentType = Document['type'];

/** In the order of the list's groups. */
export const DOCUMENT_TYPES: readonly DocumentType[] = [
  'insurance',
  'registration',
  'warranty',
  'survey',
  'other',
];

// A collator is too slow on Hermes for thousands of titles.
const sortKeyByDocument = new WeakMap<Document, string>();

function getSortKey(document: Document): string {
  let sortKey = sortKeyByDocument.get(document);
  if (sortKey === undefined) {
    sortKey = `${normalizeSearchText(document.title)}\n${document.expiryDate}\n${document.id}`;
    sortKeyByDocument.set(document, sortKey);
  }
  return sortKey;
}

/** Groups by type. Within a type, renewed documents come last, and each part is ordered by title. */
export function sortDocuments(
  documents: readonly Document[],
  isRenewed: (document: Document) => boolean,
): Document[] {
  return documents
    .map(document => ({
      document,
      groupIndex:
        DOCUMENT_TYPES.indexOf(document.type) * 2 + Number(isRenewed(document)),
      sortKey: getSortKey(document),
    }))
    .sort(
      (first, second) =>
        first.groupIndex - second.groupIndex ||
        compareStrings(first.sortKey, second.sortKey),
    )
    .map(({document}) => document);
}
