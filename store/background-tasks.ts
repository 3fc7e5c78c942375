import {startExportTask} from './data-export/export-task';
import {startDeviceTask} from './device/device-task';
import {startFilesTask} from './files/files-task';
import {startNotificationsTask} from './notifications/notifications-task';
import {startPushTask} from './settings/push-task';
import type {BackgroundTask} from './store-types';
import {startSyncTask} from './sync/sync-task';

/** Started in order after rehydration. The device task is first, because it sets the date. */
export const BACKGROUND_TASKS: readonly BackgroundTask[] = [
  startDeviceTask,
  startNotificationsTask,
  startFilesTask,
  startSyncTask,
  startPushTask,
  startExportTask,
];
