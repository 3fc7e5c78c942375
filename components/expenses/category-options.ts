import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Fuel from 'lucide-react-native/icons/fuel';
import Hammer from 'lucide-react-native/icons/hammer';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Wrench from 'lucide-react-native/icons/wrench';
import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
} from '../../models/expenses/categories';
import type {Option} from '../common/option';

export const CATEGORY_ICONS: Record<ExpenseCategory, LucideIcon> = {
  fuel: Fuel,
  mooring: Anchor,
  maintenance: Wrench,
  repair: Hammer,
  equipment: LifeBuoy,
  insurance: ShieldCheck,
  other: Tag,
};

export function getCategoryOptions(t: TFunction): Option<ExpenseCategory>[] {
  return EXPENSE_CATEGORIES.map(category => ({
    value: category,
    label: t(`expenses.categories.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
}
