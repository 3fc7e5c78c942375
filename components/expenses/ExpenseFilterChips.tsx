import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ExpenseFilter} from '../../models/expenses/expense-filter';
import {SPACING} from '../../styles/metrics';
import {useFormatters} from '../common/app-hooks';
import {Chip} from '../common/Chip';
import {OptionSheet} from '../common/OptionSheet';
import {getCategoryOptions} from './category-options';
import {formatPeriod} from './expense-text';
import {MonthSheet} from './MonthSheet';

interface ExpenseFilterChipsProps {
  filter: ExpenseFilter;
  onChange: (fields: ExpenseFilter) => void;
}

export function ExpenseFilterChips({
  filter: {category, period, currency},
  onChange,
}: ExpenseFilterChipsProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [openSheet, setOpenSheet] = useState<'category' | 'period' | null>(
    null,
  );
  const allCategoriesLabel = t('expenses.filter.allCategories');
  const categoryLabel = category
    ? t(`expenses.categories.${category}`)
    : allCategoriesLabel;
  const periodLabel = period
    ? formatPeriod(period, formatters)
    : t('expenses.filter.allDates');

  return (
    <View style={styles.chips}>
      <Chip
        kind="menu"
        label={categoryLabel}
        accessibilityLabel={t('common.fieldValue', {
          label: t('expenses.fields.category'),
          value: categoryLabel,
        })}
        isSelected={category !== undefined}
        onPress={() => setOpenSheet('category')}
      />
      <Chip
        kind="menu"
        label={periodLabel}
        accessibilityLabel={t('common.fieldValue', {
          label: t('summaries.period'),
          value: periodLabel,
        })}
        isSelected={period !== undefined}
        onPress={() => setOpenSheet('period')}
      />
      {currency && (
        <Chip
          kind="button"
          icon={X}
          label={currency}
          accessibilityLabel={t('common.clearField', {label: currency})}
          isSelected
          onPress={() => onChange({currency: undefined})}
        />
      )}
      {openSheet === 'category' && (
        <OptionSheet
          label={t('expenses.fields.category')}
          options={[
            {value: undefined, label: allCategoriesLabel, icon: LayoutGrid},
            ...getCategoryOptions(t),
          ]}
          value={category}
          onChange={value => onChange({category: value})}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'period' && (
        <MonthSheet
          period={period}
          hasLongerPeriods
          onChange={value => onChange({period: value})}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin offsets the chips' touch targets, which are taller than the chips.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
