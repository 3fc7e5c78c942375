import type {TFunction} from 'i18next';
import type {CurrentHours} from '../../engines/engine-hours';
import type {AccountSettings, DeviceLocale} from '../../locale';
import type {ExportRecords} from '../export-records';

/** Everything from which an archive's names and CSV files are built. */
export interface ArchiveContext {
  records: ExportRecords;
  currentHoursByEngineId: ReadonlyMap<string, CurrentHours>;
  settings: AccountSettings;
  locale: DeviceLocale;
  t: TFunction;
}
