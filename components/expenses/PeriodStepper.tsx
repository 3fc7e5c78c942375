import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getPeriodUnit,
  shiftPeriod,
  type Period,
} from '../../models/expenses/periods';
import {IconButton} from '../common/IconButton';

interface PeriodStepperProps {
  period: Period;
  onChange: (period: Period) => void;
  /** Shows the period, between the arrows. */
  children: ReactNode;
}

export function PeriodStepper({
  period,
  onChange,
  children,
}: PeriodStepperProps): ReactElement {
  const {t} = useTranslation();
  const unit = getPeriodUnit(period);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={t(`summaries.previous.${unit}`)}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={t(`summaries.next.${unit}`)}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
