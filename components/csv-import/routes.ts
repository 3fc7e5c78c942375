export type CsvImportModalRoutes = {
  CsvImport: {boatId?: string};
};
