import type {Document} from '../records';
import {createSearchFilter, normalizeSearchText} from '../search';
import {DOCUMENT_TYPES, type DocumentType} from './document-order';

const filterByText = createSearchFilter((document: Document) => [
  document.title,
]);

/** Matches the title, the translated type and the boat's name. */
export function searchDocuments(
  documents: readonly Document[],
  query: string,
  boatSearchTexts: ReadonlyMap<string, string>,
  getTypeLabel: (type: DocumentType) => string,
): readonly Document[] {
  const typeLabels = new Map(
    DOCUMENT_TYPES.map(type => [type, normalizeSearchText(getTypeLabel(type))]),
  );
  return filterByText(documents, query, [
    {getKey: document => document.type, textByKey: typeLabels},
    {getKey: document => document.boatId, textByKey: boatSearchTexts},
  ]);
}
