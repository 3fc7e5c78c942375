import type {ReactElement} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {selectBoats} from '../../../store/records/boat-selection';
import {useAppSelector} from '../app-hooks';
import type {FieldProps} from './field-props';
import {SelectField} from './SelectField';

const MAX_UNSEARCHABLE_BOAT_COUNT = 8;

interface BoatFieldProps<Values extends FieldValues> extends Omit<
  FieldProps<Values, string>,
  'label'
> {
  onValueChange?: (boatId: string) => void;
}

/** Chooses an active boat. The value is the boat's ID, or '' while none is chosen. */
export function BoatField<Values extends FieldValues>({
  control,
  name,
  onValueChange,
}: BoatFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const boats = useAppSelector(selectBoats);
  const boatId: string = useWatch({control, name});
  const options = boats
    .filter(boat => boat.archivedAt === null || boat.id === boatId)
    .map(boat => ({value: boat.id, label: boat.name}));
  return (
    <SelectField<Values, string>
      control={control}
      name={name}
      label={t('common.boat')}
      options={options}
      searchLabel={
        options.length > MAX_UNSEARCHABLE_BOAT_COUNT
          ? t('common.boatSwitcher.search')
          : undefined
      }
      onValueChange={onValueChange}
    />
  );
}
