import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {ChoiceLabel} from './ChoiceLabel';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
  /** A separate control beside the row, such as a button. */
  action?: ReactNode;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  isDisabled,
  onChange,
  action,
}: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label}
        accessibilityHint={description}
        disabled={isDisabled}
        onPress={() => onChange(!isChecked)}
        style={styles.target}>
        <View
          style={[
            styles.box,
            isChecked && styles.checkedBox,
            isDisabled && styles.disabledBox,
          ]}>
          {isChecked && <Icon icon={Check} color="onAccent" size={16} />}
        </View>
        <ChoiceLabel
          label={label}
          description={description}
          color={isDisabled ? 'textMuted' : 'text'}
        />
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checkedBox: {borderColor: colors.accent, backgroundColor: colors.accent},
  disabledBox: {opacity: 0.4},
}));
