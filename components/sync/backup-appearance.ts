import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {BackupState} from '../../models/sync/backup-status';
import type {Tone} from '../../styles/colors';

export const BACKUP_APPEARANCE: Record<
  BackupState,
  {icon: LucideIcon; tone: Tone}
> = {
  backedUp: {icon: CloudCheck, tone: 'success'},
  waiting: {icon: CloudUpload, tone: 'accent'},
  restoring: {icon: CloudDownload, tone: 'accent'},
  offline: {icon: CloudOff, tone: 'neutral'},
  signedOut: {icon: CloudAlert, tone: 'warning'},
  unreachable: {icon: CloudAlert, tone: 'warning'},
  storageFailed: {icon: CloudAlert, tone: 'error'},
  refused: {icon: CloudAlert, tone: 'error'},
};
