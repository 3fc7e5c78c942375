import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {getIsoYear} from '../../models/dates';
import {listMonthsOfYear, type Period} from '../../models/expenses/periods';
import {capitalizeText} from '../../models/formatters';
import {selectToday} from '../../store/device/device-slice';
import {SPACING} from '../../styles/metrics';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {Sheet} from '../common/Sheet';
import {formatPeriod} from './expense-text';
import {PeriodStepper} from './PeriodStepper';

interface MonthSheetProps {
  period: Period | undefined;
  /** Also offers the whole year, and all dates as undefined. */
  hasLongerPeriods?: boolean;
  onChange: (period: Period | undefined) => void;
  onClose: () => void;
}

/** A sheet that picks a month of any year and closes. */
export function MonthSheet({
  period,
  hasLongerPeriods,
  onChange,
  onClose,
}: MonthSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const today = useAppSelector(selectToday);
  const [year, setYear] = useState(getIsoYear(period ?? today));

  function choosePeriod(chosenPeriod: Period | undefined): void {
    onChange(chosenPeriod);
    onClose();
  }

  return (
    <Sheet title={t('summaries.units.month')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <PeriodStepper period={year} onChange={setYear}>
          <AppText variant="heading">{year}</AppText>
        </PeriodStepper>
        <View role="radiogroup" aria-label={year} style={styles.grid}>
          {listMonthsOfYear(year).map(month => (
            <View key={month} style={styles.monthCell}>
              <Chip
                label={capitalizeText(
                  formatters.formatMonthName(month, 'short'),
                )}
                accessibilityLabel={formatPeriod(month, formatters)}
                isSelected={month === period}
                onPress={() => choosePeriod(month)}
              />
            </View>
          ))}
          {hasLongerPeriods && (
            <>
              <View style={styles.wideCell}>
                <Chip
                  label={t('expenses.filter.wholeYear', {year})}
                  isSelected={period === year}
                  onPress={() => choosePeriod(year)}
                />
              </View>
              <View style={styles.wideCell}>
                <Chip
                  label={t('expenses.filter.allDates')}
                  isSelected={period === undefined}
                  onPress={() => choosePeriod(undefined)}
                />
              </View>
            </>
          )}
        </View>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  monthCell: {width: '33.33%', paddingHorizontal: SPACING.xs},
  wideCell: {flexGrow: 1, marginTop: SPACING.sm, paddingHorizontal: SPACING.xs},
});
