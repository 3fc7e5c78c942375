import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Unit} from '../../models/units';
import {
  accountSettingsEdited,
  selectAccountSettings,
} from '../../store/settings/settings-slice';
import {CARD_PADDING, SPACING} from '../../styles/metrics';
import {useAppDispatch, useAppSelector} from '../common/app-hooks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {ChipGroup} from '../common/ChipGroup';
import {CurrencySheet} from '../common/CurrencySheet';
import {GroupHeading} from '../common/Headings';

export function UnitSettings(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectAccountSettings);
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  return (
    <>
      <GroupHeading>{t('settings.units.title')}</GroupHeading>
      <Card>
        <UnitRow
          label={t('settings.units.fuel')}
          units={['L', 'gal']}
          value={settings.fuelUnit}
          onChange={fuelUnit => dispatch(accountSettingsEdited({fuelUnit}))}
        />
        <UnitRow
          label={t('settings.units.length')}
          units={['m', 'ft']}
          value={settings.lengthUnit}
          onChange={lengthUnit => dispatch(accountSettingsEdited({lengthUnit}))}
        />
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText>{t('settings.units.currency')}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('settings.units.currencyHint')}
            </AppText>
          </View>
          <Chip
            kind="menu"
            background="surface"
            label={settings.currency}
            accessibilityLabel={t('common.fieldValue', {
              label: t('settings.units.currency'),
              value: settings.currency,
            })}
            onPress={() => setIsCurrencySheetOpen(true)}
          />
        </View>
      </Card>
      {isCurrencySheetOpen && (
        <CurrencySheet
          currency={settings.currency}
          onChange={currency => dispatch(accountSettingsEdited({currency}))}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </>
  );
}

interface UnitRowProps<Value> {
  label: string;
  units: Value[];
  value: Value;
  onChange: (unit: Value) => void;
}

function UnitRow<Value extends Unit>({
  label,
  units,
  value,
  onChange,
}: UnitRowProps<Value>): ReactElement {
  const {t} = useTranslation();
  const options = units.map(unit => ({
    value: unit,
    label: t(`settings.units.${unit as Unit}`),
  }));
  return (
    <View style={styles.row}>
      <AppText>{label}</AppText>
      <View style={styles.chips}>
        <ChipGroup
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          background="surface"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  texts: {flexGrow: 1, flexBasis: 160},
  chips: {flexShrink: 1},
});
