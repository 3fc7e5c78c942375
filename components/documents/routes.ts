export type DocumentsStackRoutes = {
  Documents: undefined;
};

export type DocumentModalRoutes = {
  DocumentEdit: {documentId?: string; previousDocumentId?: string};
  DocumentViewer: {documentId: string};
};
