import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {startTransition, useOptimistic, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '../../styles/metrics';
import {createThemedStyles, useColors} from '../../styles/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

/** Shows each letter at once, and reports it in a transition, so that filtering never holds up typing. */
export function SearchField({
  label,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [text, setText] = useOptimistic(query);

  function changeText(nextText: string): void {
    startTransition(() => {
      setText(nextText);
      onChange(nextText);
    });
  }

  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('common.search.clear')}
          color="textMuted"
          size={18}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    paddingLeft: SPACING.md,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
