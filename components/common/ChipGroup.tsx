import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {Chip} from './Chip';
import type {ChoiceProps} from './option';

/** The margin offsets the chips' touch targets, which are taller than the chips. */
export const CHIP_GROUP_STYLE: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  columnGap: SPACING.sm,
  marginVertical: -SPACING.xs,
};

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  background?: 'background' | 'surface';
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  background,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={CHIP_GROUP_STYLE}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          background={background}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
