import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Route from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type {CsvRecordType} from '../../models/csv/columns';

export const RECORD_TYPE_ICONS: Record<CsvRecordType, LucideIcon> = {
  service: Wrench,
  expense: Wallet,
  trip: Route,
  reminder: Bell,
};
