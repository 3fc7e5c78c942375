import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DATE_ORDERS,
  parseDateText,
  type DateOrder,
} from '../../models/csv-import/cells/date-cell';
import {resolveAmbiguousNumber} from '../../models/csv-import/cells/number-cell';
import type {FormatChoices} from '../../models/csv-import/import-options';
import type {Ambiguities} from '../../models/csv-import/rows/table-context';
import type {DecimalMark} from '../../models/csv/decimal-mark';
import type {Formatters} from '../../models/formatters';
import {selectAccountSettings} from '../../store/settings/settings-slice';
import {useAppSelector, useFormatters} from '../common/app-hooks';
import {Card} from '../common/Card';
import type {Option} from '../common/option';
import {SwitchRow} from '../common/SwitchRow';
import {ChipChoice, SheetChoice} from './ChoiceControls';

interface FormatChoicesCardProps {
  ambiguities: Ambiguities;
  choices: FormatChoices;
  onChange: (choices: FormatChoices) => void;
}

/** Labels each order with the date that it makes of `exampleText`. */
function listDateOptions(
  exampleText: string,
  {formatDate}: Formatters,
): Option<DateOrder>[] {
  return DATE_ORDERS.flatMap(order => {
    const date = parseDateText(exampleText, order);
    return date ? [{value: order, label: formatDate(date)}] : [];
  });
}

/** Two or four decimals keep the labels from being as ambiguous as `exampleText`. */
function listDecimalOptions(
  exampleText: string,
  {formatFixed}: Formatters,
): Option<DecimalMark>[] {
  return (['.', ','] as const).map(mark => {
    const hasThousandths =
      exampleText.includes(mark) && !exampleText.endsWith('0');
    return {
      value: mark,
      label: formatFixed(
        resolveAmbiguousNumber(exampleText, mark),
        hasThousandths ? 4 : 2,
      ),
    };
  });
}

/** Shows how each ambiguity of the file was settled, and lets the user switch it. */
export function FormatChoicesCard({
  ambiguities: {
    dateOrder,
    decimalMark,
    currencyBySymbol,
    hasUnitlessFuel,
    hasNegativeAmounts,
  },
  choices,
  onChange,
}: FormatChoicesCardProps): ReactElement | null {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {fuelUnit} = useAppSelector(selectAccountSettings);

  if (
    !dateOrder &&
    !decimalMark &&
    currencyBySymbol.size === 0 &&
    !hasUnitlessFuel &&
    !hasNegativeAmounts
  ) {
    return null;
  }
  return (
    <Card>
      {dateOrder && (
        <ChipChoice
          label={t('csvImport.choices.meaningOf', {
            text: dateOrder.exampleText,
          })}
          options={listDateOptions(dateOrder.exampleText, formatters)}
          value={dateOrder.format}
          onChange={order => onChange({...choices, dateOrder: order})}
        />
      )}
      {decimalMark && (
        <ChipChoice
          label={t('csvImport.choices.meaningOf', {
            text: decimalMark.exampleText,
          })}
          options={listDecimalOptions(decimalMark.exampleText, formatters)}
          value={decimalMark.format}
          onChange={mark => onChange({...choices, decimalMark: mark})}
        />
      )}
      {Array.from(currencyBySymbol, ([symbol, {candidates, currency}]) => (
        <SheetChoice
          key={symbol}
          label={t('csvImport.choices.meaningOf', {text: symbol})}
          options={candidates.map(code => ({
            value: code,
            label: formatters.formatCurrencyName(code),
            description: code,
          }))}
          value={currency ?? ''}
          onChange={code =>
            onChange({
              ...choices,
              currencyBySymbol: new Map(choices.currencyBySymbol).set(
                symbol,
                code,
              ),
            })
          }
        />
      ))}
      {hasUnitlessFuel && (
        <ChipChoice
          label={t('csvImport.choices.fuelUnit')}
          options={(['L', 'gal'] as const).map(unit => ({
            value: unit,
            label: t(`csvImport.choices.fuelUnits.${unit}`),
          }))}
          value={choices.fuelUnit ?? fuelUnit}
          onChange={unit => onChange({...choices, fuelUnit: unit})}
        />
      )}
      {hasNegativeAmounts && (
        <SwitchRow
          label={t('csvImport.choices.negatesAmounts')}
          description={t('csvImport.choices.negatesAmountsHint')}
          isOn={choices.negatesAmounts ?? false}
          onChange={negatesAmounts => onChange({...choices, negatesAmounts})}
        />
      )}
    </Card>
  );
}
