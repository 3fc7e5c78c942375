import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {ChoiceLabel} from './ChoiceLabel';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({
  label,
  description,
  leading,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      {leading}
      <ChoiceLabel label={label} description={description} />
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.textMuted,
  },
  onTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
}));
