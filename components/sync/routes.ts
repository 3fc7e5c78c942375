export type SyncModalRoutes = {
  BackupStatus: undefined;
};
