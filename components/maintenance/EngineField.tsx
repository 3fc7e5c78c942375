import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getEngineName} from '../../models/engines/engine-text';
import type {Engine} from '../../models/records';
import type {FieldProps} from '../common/form/field-props';
import {SelectField} from '../common/form/SelectField';

interface EngineFieldProps<Values extends FieldValues> extends Omit<
  FieldProps<Values, string | null>,
  'label'
> {
  engines: readonly Engine[];
  onValueChange?: (engineId: string | null) => void;
}

/** Chooses one of `engines`. The value is its ID, or null for no engine. */
export function EngineField<Values extends FieldValues>({
  engines,
  ...fieldProps
}: EngineFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  return (
    <SelectField<Values, string | null>
      {...fieldProps}
      label={t('maintenance.engine.label')}
      options={[
        ...engines.map(engine => ({
          value: engine.id,
          label: getEngineName(engine, t),
        })),
        {value: null, label: t('maintenance.engine.none')},
      ]}
    />
  );
}
