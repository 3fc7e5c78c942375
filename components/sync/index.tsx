import {RootStack} from '../routes';
import {BackupStatusScreen} from './BackupStatusScreen';

export const syncModals = (
  <RootStack.Screen name="BackupStatus" component={BackupStatusScreen} />
);
