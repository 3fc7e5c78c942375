import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import {LIGHT_COLORS} from '../../styles/colors';
import {
  MAX_BAR_FONT_SCALE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../../styles/metrics';

const CODE_LENGTH = 6;
// The library's default of one character a cell would cut a pasted or autofilled code.
const MAX_PASTE_LENGTH = 200;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Six cells that take typed, pasted and autofilled digits. `onComplete` can repeat for one code. */
export function CodeInput({
  onComplete,
}: {
  onComplete: (code: string) => void;
}): ReactElement {
  const {t} = useTranslation();
  const inputRef = useRef<OtpTextInput>(null);
  const digitsRef = useRef('');

  function fillCells(digits: string): void {
    digitsRef.current = digits;
    inputRef.current?.setValue(digits);
  }

  function handleTextChange(text: string): void {
    digitsRef.current = extractDigits(text).slice(0, CODE_LENGTH);
    if (text.length === CODE_LENGTH && text === digitsRef.current) {
      onComplete(text);
    }
  }

  /** Spreads several characters in one cell over the cells, and drops letters. */
  function distributeCellText(cellText: string): void {
    const cellDigits = extractDigits(cellText);
    if (cellText.length > 1 || cellText !== cellDigits) {
      fillCells(
        cellDigits.length === CODE_LENGTH ? cellDigits : digitsRef.current,
      );
    }
  }

  /** The library ignores text with a space or a line break, which a copied code often has. */
  function handleRawChange(cellText: string): void {
    if (/\W/.test(cellText)) {
      distributeCellText(cellText);
    }
  }

  /** The library throws on Backspace after a gap, so no cell can be skipped. */
  function focusFirstEmptyCell(): void {
    inputRef.current?.inputs[
      Math.min(digitsRef.current.length, CODE_LENGTH - 1)
    ]?.focus();
  }

  return (
    <OtpTextInput
      ref={inputRef}
      inputCount={CODE_LENGTH}
      maxLength={MAX_PASTE_LENGTH}
      aria-label={t('auth.code.label')}
      autoFocus
      autoComplete="one-time-code"
      keyboardType="number-pad"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      handleTextChange={handleTextChange}
      handleCellTextChange={distributeCellText}
      onChange={event => handleRawChange(event.nativeEvent.text)}
      onFocus={focusFirstEmptyCell}
      tintColor={LIGHT_COLORS.brandHighlight}
      offTintColor={LIGHT_COLORS.surface}
      selectionColor={LIGHT_COLORS.accent}
      cursorColor={LIGHT_COLORS.accent}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps each cell 44 wide on a screen of 320.
  cells: {justifyContent: 'center', gap: 6, marginHorizontal: -SPACING.md},
  cell: {
    flexShrink: 1,
    minWidth: 0,
    height: 58,
    margin: 0,
    padding: 0,
    borderWidth: 3,
    borderBottomWidth: 3,
    borderRadius: RADIUS.button,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: TYPOGRAPHY.display.fontSize,
    fontWeight: TYPOGRAPHY.display.fontWeight,
    color: LIGHT_COLORS.text,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
