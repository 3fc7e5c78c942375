import {useState, type ReactElement, type ReactNode} from 'react';
import {useController, useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectActiveBoats} from '../../../store/records/boat-selection';
import {SPACING} from '../../../styles/metrics';
import {useAppSelector} from '../app-hooks';
import {Divider} from '../Card';
import {ChipGroup} from '../ChipGroup';
import {Columns} from '../Columns';
import {BoatField} from './BoatField';
import type {FieldProps} from './field-props';
import {FIELD_CONTROL_STYLE, FieldFrame} from './FieldFrame';

const MAX_CHIP_COUNT = 5;

interface BoatChoiceProps<Values extends FieldValues> extends Omit<
  FieldProps<Values, string>,
  'label'
> {
  onValueChange?: (boatId: string) => void;
}

/**
 * The boat field, with the field `children` beside it. In a form that opens
 * without a boat, up to five boats are chips above `children` instead.
 */
export function BoatColumns<Values extends FieldValues>({
  children,
  ...fieldProps
}: BoatChoiceProps<Values> & {children?: ReactNode}): ReactElement {
  const {control, name} = fieldProps;
  const boatId: string = useWatch({control, name});
  const [initialBoatId] = useState(boatId);
  const boatCount = useAppSelector(selectActiveBoats).length;
  if (initialBoatId === '' && boatCount <= MAX_CHIP_COUNT) {
    return (
      <>
        <BoatChips {...fieldProps} />
        {children ? <Divider /> : null}
        {children}
      </>
    );
  }
  return (
    <Columns>
      <BoatField {...fieldProps} />
      {children}
    </Columns>
  );
}

function BoatChips<Values extends FieldValues>({
  control,
  name,
  onValueChange,
}: BoatChoiceProps<Values>): ReactElement {
  const {t} = useTranslation();
  const boats = useAppSelector(selectActiveBoats);
  const {field, fieldState} = useController({control, name});

  function changeBoat(boatId: string): void {
    if (boatId !== field.value) {
      field.onChange(boatId);
      onValueChange?.(boatId);
    }
  }

  return (
    <FieldFrame label={t('common.boat')} error={fieldState.error?.message}>
      <View style={styles.chips}>
        <ChipGroup<string>
          label={t('common.boat')}
          background="surface"
          options={boats.map(boat => ({value: boat.id, label: boat.name}))}
          value={field.value}
          onChange={changeBoat}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {...FIELD_CONTROL_STYLE, marginTop: SPACING.xs},
});
