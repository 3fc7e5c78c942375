import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseDecimalInput} from '../../models/decimal-input';
import type {TripFormValues} from '../../models/trips/trip-form';
import {useRecord, useServices} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {SwitchField} from '../common/form/ChoiceFields';
import {MoneyField} from '../common/form/MoneyField';

/** A trip's fuel cost, and whether it is also an expense. */
export function FuelCostFields({
  expenseId,
}: {
  expenseId: string | null;
}): ReactElement {
  const {t} = useTranslation();
  const {locale} = useServices();
  const {control} = useFormContext<TripFormValues>();
  const [costText, addsExpense] = useWatch({
    control,
    name: ['fuelCostCents', 'addsExpense'],
  });
  const hasExpense = useRecord('expense', expenseId) !== undefined;
  const hasCost =
    costText.trim() !== '' &&
    parseDecimalInput(costText, locale.formatTag) !== 0;
  const keepsExpense = hasCost && addsExpense;
  return (
    <>
      <Card>
        <MoneyField
          control={control}
          name="fuelCostCents"
          currencyField="currency"
          label={t('trips.fields.fuelCost')}
          placeholder={t('common.optional')}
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
          message={t('expenses.link.removalWarning')}
        />
      )}
    </>
  );
}
