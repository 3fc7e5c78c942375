import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {getVersion} from 'react-native-device-info';
import type {AppServices} from '../app-services';
import {systemClock} from '../clock-service';
import {buildAuthorizationHeader, createHttpClient} from '../http-client';
import {createWebSocketService} from '../web-socket-service';
import {actionSheetRef} from './ActionSheetHost';
import {getDevelopmentApiUrl} from './api-url';
import {archiveService} from './archive-service';
import {createConnectivityService} from './connectivity-service';
import {createCrashReportService} from './crash-report-service';
import {readDeviceLocale} from './device-locale';
import {createDialogService} from './dialog-service';
import {fileStorageService} from './file-storage-service';
import {createFileTransferService} from './file-transfer-service';
import {imageService} from './image-service';
import {lifecycleService} from './lifecycle-service';
import {locationService} from './location-service';
import {nativeViews} from './native-views';
import {createNotificationService} from './notification-service';
import {pickerService} from './picker-service';
import {printService} from './print-service';
import {nullPushGateway} from './push-gateway';
import {shareService} from './share-service';
import {createTokenStorage} from './token-storage';

export {ActionSheetHost} from './ActionSheetHost';

// scripts/babel-plugin-api-url.js inlines the value, and requires it in a release.
declare const process: {env: {HULLKEEP_API_URL: string}};

export function createNativeServices(): AppServices {
  // Created first, so that a failure in another adapter is reported.
  const crashReports = createCrashReportService();
  const apiUrl = process.env.HULLKEEP_API_URL || getDevelopmentApiUrl();
  const httpClient = createHttpClient(apiUrl);
  return {
    appVersion: getVersion(),
    archives: archiveService,
    clock: systemClock,
    connectivity: createConnectivityService(),
    crashReports,
    dialogs: createDialogService(actionSheetRef),
    eventSocket: createWebSocketService(apiUrl, createAuthenticatedSocket),
    fileStorage: fileStorageService,
    fileTransfer: createFileTransferService(httpClient),
    generateId: randomUUID,
    httpClient,
    images: imageService,
    lifecycle: lifecycleService,
    locale: readDeviceLocale(),
    location: locationService,
    notifications: createNotificationService(),
    openStorage: createAsyncStorage,
    pickers: pickerService,
    printing: printService,
    pushGateway: nullPushGateway,
    sharing: shareService,
    tokenStorage: createTokenStorage(),
    views: nativeViews,
  };
}

function createAuthenticatedSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, null, {headers: buildAuthorizationHeader(token)});
}
