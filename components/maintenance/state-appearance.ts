import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {OpenReminderState} from '../../models/maintenance/reminder-state';
import type {ColorName, Tone} from '../../styles/colors';

export const STATE_APPEARANCE: Record<
  OpenReminderState,
  {icon: LucideIcon; tone: Tone & ColorName}
> = {
  overdue: {icon: TriangleAlert, tone: 'error'},
  due: {icon: Clock, tone: 'warning'},
  upcoming: {icon: Calendar, tone: 'success'},
};
