import type {LucideIcon} from 'lucide-react-native';

/** One choice of a chip group, a segmented control or a sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown in a sheet. */
  description?: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value> {
  /** Names the group of options. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
