import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CURRENCY_CODES} from '../../models/money';
import {selectDefaultCurrency} from '../../store/settings/settings-slice';
import {useAppSelector, useFormatters} from './app-hooks';
import {OptionSheet} from './OptionSheet';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP'];

interface CurrencySheetProps {
  currency: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet({
  currency,
  onChange,
  onClose,
}: CurrencySheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatCurrencyName} = useFormatters();
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const options = useMemo(() => {
    const codes = new Set([
      currency,
      defaultCurrency,
      ...COMMON_CURRENCIES,
      ...CURRENCY_CODES,
    ]);
    return Array.from(codes, code => ({
      value: code,
      label: formatCurrencyName(code),
      description: code,
    }));
  }, [currency, defaultCurrency, formatCurrencyName]);

  return (
    <OptionSheet
      label={t('common.currency.label')}
      searchLabel={t('common.currency.search')}
      options={options}
      value={currency}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
