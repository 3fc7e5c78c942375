import type {AxiosInstance} from 'axios';
import type {DeviceLocale} from '../models/locale';
import type {ArchiveService} from './archive-service';
import type {ClockService} from './clock-service';
import type {ConnectivityService} from './connectivity-service';
import type {CrashReportService} from './crash-report-service';
import type {DialogService} from './dialog-service';
import type {EventSocketService} from './event-socket-service';
import type {FileStorageService} from './file-storage-service';
import type {FileTransferService} from './file-transfer-service';
import type {ImageService} from './image-service';
import type {KeyValueStorage} from './key-value-storage';
import type {LifecycleService} from './lifecycle-service';
import type {LocationService} from './location-service';
import type {NativeViews} from './native-views';
import type {NotificationService} from './notification-service';
import type {PickerService} from './picker-service';
import type {PrintService} from './print-service';
import type {PushGateway} from './push-gateway';
import type {ShareService} from './share-service';
import type {TokenStorage} from './token-storage';

/** Every outside system that the app uses. The entry point passes it to `App`. */
export interface AppServices {
  appVersion: string;
  archives: ArchiveService;
  clock: ClockService;
  connectivity: ConnectivityService;
  crashReports: CrashReportService;
  dialogs: DialogService;
  eventSocket: EventSocketService;
  fileStorage: FileStorageService;
  fileTransfer: FileTransferService;
  /** Returns a random lower-case UUID. */
  generateId: () => string;
  httpClient: AxiosInstance;
  images: ImageService;
  lifecycle: LifecycleService;
  locale: DeviceLocale;
  location: LocationService;
  notifications: NotificationService;
  /** `databaseName` is used as a file name. */
  openStorage: (databaseName: string) => KeyValueStorage;
  pickers: PickerService;
  printing: PrintService;
  pushGateway: PushGateway;
  sharing: ShareService;
  tokenStorage: TokenStorage;
  views: NativeViews;
}
