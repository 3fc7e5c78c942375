import {useState, type ReactElement} from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../app-hooks';
import {Button} from '../Button';
import {CurrencySheet} from '../CurrencySheet';
import {NumberField, type TextFieldProps} from './TextField';

interface MoneyFieldProps<
  Values extends FieldValues,
> extends TextFieldProps<Values> {
  /** The form field that holds the currency code. */
  currencyField: FieldPathByValue<Values, string>;
}

/** An amount with a button that changes its currency. */
export function MoneyField<Values extends FieldValues>({
  currencyField,
  ...amountProps
}: MoneyFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {field} = useController({
    control: amountProps.control,
    name: currencyField,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currency: string = field.value;
  return (
    <>
      <NumberField
        placeholder={formatAmount(0, currency)}
        {...amountProps}
        trailing={
          <Button
            variant="tonal"
            size="small"
            label={currency}
            accessibilityLabel={t('common.fieldValue', {
              label: t('common.currency.label'),
              value: currency,
            })}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <CurrencySheet
          currency={currency}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
