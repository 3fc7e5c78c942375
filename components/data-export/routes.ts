export type DataExportModalRoutes = {
  /** Without `boatId`, the export covers the whole account. */
  DataExport: {boatId?: string};
  ServiceHistoryExport: {boatId: string};
};
