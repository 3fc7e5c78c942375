import type {ReactElement} from 'react';
import {useController, useFormContext, type FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  formatFuelField,
  type TripFormValues,
} from '../../models/trips/trip-form';
import type {FuelUnit} from '../../models/units';
import {useFormatters} from '../common/app-hooks';
import {NumberField} from '../common/form/TextField';
import {SegmentedControl} from '../common/SegmentedControl';

const FUEL_UNITS: readonly FuelUnit[] = ['L', 'gal'];

interface FuelFieldProps {
  storedLitres: number | null;
  nextField?: FieldPath<TripFormValues>;
}

/** Fuel with its unit. Another unit converts the stored value, and leaves a typed one as it is. */
export function FuelField({
  storedLitres,
  nextField,
}: FuelFieldProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {control, getValues, setValue} = useFormContext<TripFormValues>();
  const {field: unitField} = useController({control, name: 'fuelUnit'});

  function changeUnit(unit: FuelUnit): void {
    const storedText = formatFuelField(
      storedLitres,
      unitField.value,
      formatters,
    );
    if (getValues('fuelUsed') === storedText) {
      setValue('fuelUsed', formatFuelField(storedLitres, unit, formatters));
    }
    unitField.onChange(unit);
  }

  return (
    <NumberField
      control={control}
      name="fuelUsed"
      label={t('trips.fields.fuelUsed')}
      placeholder={t('common.optional')}
      nextField={nextField}
      trailing={
        <View style={styles.units}>
          <SegmentedControl
            label={t('trips.fields.fuelUnit')}
            options={FUEL_UNITS.map(unit => ({
              value: unit,
              label: t(`common.units.${unit}`),
            }))}
            value={unitField.value}
            onChange={changeUnit}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  units: {width: 104},
});
