import Check from 'lucide-react-native/icons/check';
import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {createSearchFilter} from '../../models/search';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {ChoiceLabel} from './ChoiceLabel';
import {NoSearchResults} from './EmptyState';
import {Icon} from './Icon';
import {CardSegment} from './list/CardSegment';
import type {ChoiceProps, Option} from './option';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  /** Adds a search field with this label. */
  searchLabel?: string;
  onClose: () => void;
}

const filterOptions = createSearchFilter((option: Option<unknown>) => [
  option.label,
  option.description,
]);

/** A sheet that picks one option and closes. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  searchLabel,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matchingOptions = filterOptions(
    options,
    query,
  ) as readonly Option<Value>[];

  function chooseOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose} isTall={searchLabel !== undefined}>
      {searchLabel !== undefined && (
        <View style={styles.search}>
          <SearchField label={searchLabel} query={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoSearchResults query={query} />}
        renderItem={({item: option, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matchingOptions.length - 1}>
            <OptionRow
              option={option}
              isSelected={option.value === value}
              onPress={() => chooseOption(option)}
            />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({
  option,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}>
      {option.icon && <Icon icon={option.icon} />}
      <ChoiceLabel
        label={option.label}
        description={option.description}
        variant={isSelected ? 'title' : 'body'}
      />
      {isSelected && <Icon icon={Check} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  list: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
});
