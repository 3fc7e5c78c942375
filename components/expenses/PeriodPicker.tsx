import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getPeriodUnit, type Period} from '../../models/expenses/periods';
import {selectExpenseYears} from '../../store/expenses/summary-selectors';
import {SPACING} from '../../styles/metrics';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {OptionSheet} from '../common/OptionSheet';
import {Touchable} from '../common/Touchable';
import {formatPeriod} from './expense-text';
import {MonthSheet} from './MonthSheet';
import {PeriodStepper} from './PeriodStepper';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period | undefined) => void;
}

/** Steps to the adjacent month or year, or opens a sheet with all of them. */
export function PeriodPicker({
  period,
  onChange,
}: PeriodPickerProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = formatPeriod(period, useFormatters());
  const PeriodSheet =
    getPeriodUnit(period) === 'month' ? MonthSheet : YearSheet;
  return (
    <>
      <PeriodStepper period={period} onChange={onChange}>
        <Touchable
          aria-label={t('common.fieldValue', {
            label: t('summaries.period'),
            value: label,
          })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}>
          <AppText
            variant="title"
            color="accent"
            isCentered
            style={styles.label}>
            {label}
          </AppText>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
      </PeriodStepper>
      {isSheetOpen && (
        <PeriodSheet
          period={period}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function YearSheet({
  period,
  onChange,
  onClose,
}: PeriodPickerProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const years = useAppSelector(selectExpenseYears);
  return (
    <OptionSheet
      label={t('summaries.units.year')}
      options={years.map(year => ({value: year, label: year}))}
      value={period}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: {flexShrink: 1},
});
