import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseDecimalInput} from '../../models/decimal-input';
import type {ExpenseSource} from '../../models/expenses/expense-source';
import type {ServiceFormValues} from '../../models/maintenance/service-form';
import type {TripFormValues} from '../../models/trips/trip-form';
import {selectExpenseLink} from '../../store/expenses/link-selectors';
import {useAppSelector, useServices} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {SwitchField} from '../common/form/ChoiceFields';
import {MoneyField} from '../common/form/MoneyField';

interface CostFieldsProps {
  /** The service or trip as it was when its form opened. */
  source: ExpenseSource;
  name: 'costCents' | 'fuelCostCents';
  label: string;
  /** Fields above the cost, in the same card. */
  children?: ReactNode;
}

/** The cost of a service or trip, and whether it is also an expense. */
export function CostFields({
  source,
  name,
  label,
  children,
}: CostFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {locale} = useServices();
  const {control} = useFormContext<ServiceFormValues | TripFormValues>();
  const [costText, addsExpense] = useWatch({
    control,
    name: [name, 'addsExpense'],
  });
  const hasExpense = useAppSelector(
    state => selectExpenseLink(state, source.record.expenseId) !== null,
  );
  const hasCost =
    costText.trim() !== '' &&
    parseDecimalInput(costText, locale.formatTag) !== 0;
  const keepsExpense = hasCost && addsExpense;
  return (
    <>
      <Card>
        {children}
        <MoneyField
          control={control}
          name={name}
          currencyField="currency"
          label={label}
          placeholder={t('common.optional')}
          nextField="notes"
        />
        {hasCost && (
          <SwitchField
            control={control}
            name="addsExpense"
            label={t('expenses.link.addsExpense')}
          />
        )}
      </Card>
      {hasExpense && !keepsExpense && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t(`expenses.link.${source.type}.removalWarning`)}
        />
      )}
    </>
  );
}
