import {useTranslation} from 'react-i18next';
import type {SchemaContext} from '../../../models/field-schemas';
import {useServices} from '../app-hooks';

export function useSchemaContext(): SchemaContext {
  const {t} = useTranslation();
  const {locale} = useServices();
  return {t, formatTag: locale.formatTag};
}
