import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {ChipGroup} from '../common/ChipGroup';
import {PickerField} from '../common/form/PickerField';
import type {ChoiceProps} from '../common/option';
import {OptionSheet} from '../common/OptionSheet';

interface ChipChoiceProps<Value> extends ChoiceProps<Value> {
  hint?: string;
}

/** A labelled group of chips in a card. */
export function ChipChoice<Value>({
  hint,
  ...choice
}: ChipChoiceProps<Value>): ReactElement {
  return (
    <View style={styles.chipChoice}>
      <AppText variant="label" color="accent">
        {choice.label}
      </AppText>
      <ChipGroup {...choice} background="surface" />
      {hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface SheetChoiceProps<Value> extends ChoiceProps<Value> {
  error?: string;
}

/** A field that opens a sheet of options. A `value` that no option has shows "Choose". */
export function SheetChoice<Value>({
  error,
  ...choice
}: SheetChoiceProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = choice.options.find(
    option => option.value === choice.value,
  );
  return (
    <>
      <PickerField
        label={choice.label}
        valueText={selectedOption?.label ?? null}
        error={error}
        onOpen={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet {...choice} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipChoice: {
    gap: SPACING.xs,
    paddingHorizontal: CARD_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
