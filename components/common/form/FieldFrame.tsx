import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_PADDING, MIN_TOUCH_SIZE, SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {AppText} from '../AppText';
import {FieldMessage} from './FieldMessage';

// A control extends this far up behind its label, which makes it a full touch target.
const LABEL_OVERLAP = 18;

/** The layout of the input or button inside a `FieldFrame`. */
export const FIELD_CONTROL_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  paddingTop: LABEL_OVERLAP,
  paddingBottom: SPACING.xs,
  paddingHorizontal: 0,
};

export interface FieldNotes {
  /** Shown while there is no error. */
  warning?: string | null;
  /** Shown while there is no error or warning. */
  hint?: string | null;
}

interface FieldFrameProps extends FieldNotes {
  label: string;
  error?: string;
  isFocused?: boolean;
  /** A control at the end of the field, such as a unit selector. */
  trailing?: ReactNode;
  /** The control, which carries `label` as its accessibility label. */
  children: ReactNode;
}

export function FieldFrame({
  label,
  error,
  warning,
  hint,
  isFocused,
  trailing,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <View style={styles.main}>
          <View aria-hidden style={styles.label}>
            <AppText variant="label" color={error ? 'error' : 'accent'}>
              {label}
            </AppText>
          </View>
          {children}
          <View
            style={[styles.underline, isFocused && styles.focusedUnderline]}
          />
        </View>
        {trailing}
      </View>
      <FieldNote error={error} warning={warning} hint={hint} />
    </View>
  );
}

function FieldNote({
  error,
  warning,
  hint,
}: FieldNotes & {error?: string}): ReactElement | null {
  if (error) {
    return <FieldMessage severity="error" message={error} />;
  }
  if (warning) {
    return <FieldMessage severity="warning" message={warning} />;
  }
  return hint ? (
    <AppText variant="caption" color="textMuted">
      {hint}
    </AppText>
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    gap: 2,
    paddingHorizontal: CARD_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  main: {flex: 1},
  label: {marginBottom: -LABEL_OVERLAP, pointerEvents: 'none'},
  underline: {height: 2, marginTop: -2, borderRadius: 1},
  focusedUnderline: {backgroundColor: colors.accent},
}));
