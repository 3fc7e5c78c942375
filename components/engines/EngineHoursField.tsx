import type {ReactElement} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getMakeAndModel} from '../../models/engines/engine-text';
import {NumberField, type TextFieldProps} from '../common/form/TextField';
import {joinDetails} from '../common/join-details';
import {useHoursFieldNotes, type ReadingContext} from './use-hours-field-notes';

interface EngineHoursFieldProps<Values extends FieldValues>
  extends
    Omit<TextFieldProps<Values>, 'label' | 'hint' | 'warning'>,
    ReadingContext {}

/** Takes an engine's hours as its meter shows them. models/engines/hour-meter.ts converts the value. */
export function EngineHoursField<Values extends FieldValues>({
  engine,
  date,
  sourceId,
  ...fieldProps
}: EngineHoursFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const text: string | undefined = useWatch({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  const notes = useHoursFieldNotes(text ?? '', {engine, date, sourceId});
  return (
    <NumberField
      {...fieldProps}
      {...notes}
      label={joinDetails(
        t('engines.hoursField.label'),
        engine.position ?? getMakeAndModel(engine),
      )}
    />
  );
}
