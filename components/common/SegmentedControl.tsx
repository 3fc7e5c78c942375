import type {ReactElement} from 'react';
import {View} from 'react-native';
import {MAX_BAR_FONT_SCALE, RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from './AppText';
import type {ChoiceProps} from './option';
import {Touchable} from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="action"
                color={isSelected ? 'accent' : 'text'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    backgroundColor: colors.border,
  },
  target: {flex: 1, padding: SPACING.xs},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: 9,
    paddingHorizontal: SPACING.xs,
  },
  selectedSegment: {backgroundColor: colors.surface},
}));
