import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useController, useFormContext, type FieldValues} from 'react-hook-form';
import {
  MAX_ATTACHMENT_EDGE_PX,
  type AttachmentsValue,
} from '../../models/files/attachments';
import type {DraftFile} from '../../models/files/file-record';
import {releaseDraftFile} from '../../store/files/file-cleanup';
import {useAppDispatch} from '../common/app-hooks';
import type {FieldProps} from '../common/form/field-props';
import {useFileImport, type FileImport} from './use-file-import';

const MAX_SELECTION_COUNT = 20;

export type AttachmentsFieldProps<Values extends FieldValues> = Omit<
  FieldProps<Values, AttachmentsValue>,
  'label'
>;

interface AttachmentsField extends FileImport {
  value: AttachmentsValue;
  error: string | undefined;
  updateValue: (update: (value: AttachmentsValue) => AttachmentsValue) => void;
}

/** Binds a form's receipts or pages to the pickers. */
export function useAttachmentsField<Values extends FieldValues>(
  {control, name}: AttachmentsFieldProps<Values>,
  onFileAdded?: (file: DraftFile) => void,
): AttachmentsField {
  const {getValues} = useFormContext<Values>();
  const {field, fieldState} = useController({control, name});
  const retainDraft = useScreenDrafts();

  // An import outlasts the render that started it, so `field.value` would be stale.
  const updateValue: AttachmentsField['updateValue'] = update =>
    field.onChange(update(getValues(name)));

  const fileImport = useFileImport({
    maxEdgePx: MAX_ATTACHMENT_EDGE_PX,
    acceptsPdf: true,
    maxCount: MAX_SELECTION_COUNT,
    onFileImported(file) {
      retainDraft(file.id);
      updateValue(value => ({...value, files: [...value.files, file]}));
      onFileAdded?.(file);
    },
    onImportingChange: isImporting =>
      updateValue(value => ({...value, isImporting})),
  });

  return {
    ...fileImport,
    value: field.value,
    error: fieldState.error?.message,
    updateValue,
  };
}

/** Returns a function that keeps a draft file until the screen has closed. */
function useScreenDrafts(): (fileId: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {key: routeKey} = useRoute();
  const draftIdsRef = useRef<string[]>([]);

  const releaseIfClosed = useCallback(() => {
    const routes = navigation.getState()?.routes ?? [];
    if (!routes.some(route => route.key === routeKey)) {
      draftIdsRef.current
        .splice(0)
        .forEach(fileId => dispatch(releaseDraftFile(fileId)));
    }
  }, [dispatch, navigation, routeKey]);

  useEffect(() => releaseIfClosed, [releaseIfClosed]);

  return fileId => {
    draftIdsRef.current.push(fileId);
    // The screen can close during an import.
    releaseIfClosed();
  };
}
