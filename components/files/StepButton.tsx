import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isDisabled: boolean;
  onPress: () => void;
}

/** An arrow that moves by one index, and is disabled at the end of a sequence. */
export function StepButton({
  icon,
  label,
  color,
  isDisabled,
  onPress,
}: StepButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.3},
});
