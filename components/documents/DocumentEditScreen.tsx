import {zodResolver} from '@hookform/resolvers/zod';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  createDocumentFormSchema,
  getDocumentFormValues,
  suggestTitle,
  type DocumentFormValues,
} from '../../models/documents/document-form';
import {DOCUMENT_TYPES} from '../../models/documents/document-order';
import type {DraftFile} from '../../models/files/file-record';
import {selectNewDocument} from '../../store/documents/document-selectors';
import {saveDocument} from '../../store/documents/document-thunks';
import {useAppDispatch} from '../common/app-hooks';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {Columns} from '../common/Columns';
import {BoatColumns} from '../common/form/BoatColumns';
import {ChipField} from '../common/form/ChoiceFields';
import {DateField} from '../common/form/DateField';
import {FormScreen} from '../common/form/FormScreen';
import {TextField} from '../common/form/TextField';
import {useRecordEditor} from '../common/form/use-record-editor';
import {useSchemaContext} from '../common/form/use-schema-context';
import {useInitialAttachments} from '../files/use-initial-attachments';
import type {ModalScreenProps} from '../routes';
import {PagesField} from './PagesField';

export function DocumentEditScreen({
  navigation,
  route,
}: ModalScreenProps<'DocumentEdit'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {documentId, previousDocumentId} = route.params;
  const {
    isNew,
    initialRecord: document,
    applyEdits,
  } = useRecordEditor('document', documentId, (id, state) =>
    selectNewDocument(state, id, previousDocumentId),
  );
  const form = useForm({
    resolver: zodResolver(createDocumentFormSchema(useSchemaContext())),
    defaultValues: getDocumentFormValues(
      document,
      useInitialAttachments(document.id),
    ),
  });
  const {control} = form;
  const isRenewal = isNew && document.previousDocumentId !== null;
  const newTitleKey = isRenewal ? 'renewTitle' : 'newTitle';

  function saveForm({pages, ...fields}: DocumentFormValues): Promise<void> {
    return dispatch(saveDocument(applyEdits(fields), pages));
  }

  function prefillTitle({fileName}: DraftFile): void {
    if (fileName && form.getValues('title') === '') {
      form.setValue('title', suggestTitle(fileName), {shouldValidate: true});
    }
  }

  return (
    <FormScreen
      title={t(`documents.form.${isNew ? newTitleKey : 'editTitle'}`)}
      form={form}
      onSave={saveForm}
      // This also closes the viewer of the document that was renewed.
      onSaved={isRenewal ? () => navigation.popToTop() : undefined}>
      {isRenewal && (
        <Banner icon={CalendarSync} message={t('documents.form.renewHint')} />
      )}
      <PagesField control={control} name="pages" onPageAdded={prefillTitle} />
      <ChipField
        control={control}
        name="type"
        label={t('documents.form.type')}
        options={DOCUMENT_TYPES.map(type => ({
          value: type,
          label: t(`documents.types.${type}`),
        }))}
      />
      <Card>
        <TextField control={control} name="title" label={t('common.title')} />
        <BoatColumns control={control} name="boatId" />
        <Columns>
          <DateField
            control={control}
            name="issueDate"
            label={t('documents.form.issueDate')}
            isOptional
          />
          <DateField
            control={control}
            name="expiryDate"
            label={t('documents.form.expiryDate')}
            isOptional
          />
        </Columns>
      </Card>
    </FormScreen>
  );
}
