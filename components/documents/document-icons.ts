import type {LucideIcon} from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {DocumentType} from '../../models/documents/document-order';

export const ICON_BY_DOCUMENT_TYPE: Record<DocumentType, LucideIcon> = {
  insurance: ShieldCheck,
  registration: IdCard,
  warranty: BadgeCheck,
  survey: ClipboardCheck,
  other: FileText,
};

export const APPEARANCE_BY_EXPIRY_STATUS = {
  expiresSoon: {icon: Clock, tone: 'warning'},
  expired: {icon: TriangleAlert, tone: 'error'},
} as const;
