import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RecordDeletedError} from '../../../models/record-changes';
import {useServices} from '../app-hooks';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {ActionBar} from '../screen/ActionBar';
import {Screen} from '../screen/Screen';
import {HeaderButton} from '../screen/ScreenHeader';
import {ScrollContent} from '../screen/ScrollContent';
import {useDiscardGuard} from './use-discard-guard';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves once the write has reached storage. A rejection keeps the form open. */
  onSave: (values: Output) => Promise<void>;
  /** Navigates after a save. Defaults to going back. */
  onSaved?: () => void;
  saveLabel?: string;
  /** An error that belongs to no field. It blocks saving, and shows once Save was pressed. */
  formError?: string | null;
  deletion?: {
    label: string;
    /** Asks for confirmation, and resolves with true once the record is deleted. */
    onDelete: () => Promise<boolean>;
    /** Navigates after a deletion. Defaults to going back. */
    onDeleted?: () => void;
  };
  headerRight?: ReactNode;
  children: ReactNode;
}

/** The frame of every form: Cancel, scrolling fields, and Save above the keyboard. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onSaved,
  saveLabel,
  formError,
  deletion,
  headerRight,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {crashReports} = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {errors, isDirty, isSubmitted, isSubmitting} = form.formState;
  const [isWriting, setIsWriting] = useState(false);
  const releaseDiscardGuard = useDiscardGuard({
    hasUnsavedEdits: isDirty,
    isWriting,
  });
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  // A second tap can arrive before `isWriting` has rendered.
  const isWritingRef = useRef(false);

  async function writeAndClose(
    write: () => Promise<boolean>,
    close: () => void = navigation.goBack,
  ): Promise<void> {
    if (isWritingRef.current) {
      return;
    }
    isWritingRef.current = true;
    setIsWriting(true);
    setFailureMessage(null);
    try {
      if (await write()) {
        releaseDiscardGuard();
        close();
        return;
      }
    } catch (error) {
      showFailure(error);
    }
    isWritingRef.current = false;
    setIsWriting(false);
  }

  function showFailure(error: unknown): void {
    if (error instanceof RecordDeletedError) {
      setFailureMessage(t('common.form.recordDeleted'));
    } else {
      crashReports.recordError(error, 'form.write');
      setFailureMessage(t('common.form.saveFailed'));
    }
  }

  const submitForm = form.handleSubmit(async values => {
    if (!formError) {
      await writeAndClose(() => onSave(values).then(() => true), onSaved);
    }
  });

  function getErrorMessage(): string | null {
    if (Object.keys(errors).length > 0) {
      return t('common.form.hasErrors');
    }
    return isSubmitted && formError ? formError : failureMessage;
  }

  const errorMessage = getErrorMessage();
  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        headerLeft={
          <HeaderButton
            label={t('common.cancel')}
            onPress={navigation.goBack}
          />
        }
        headerRight={headerRight}>
        {/* The keyboard covers the bottom inset that ActionBar adds. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.body}>
          <ScrollContent>
            {children}
            {deletion && (
              <Button
                variant="destructive"
                icon={Trash}
                label={deletion.label}
                onPress={() =>
                  writeAndClose(deletion.onDelete, deletion.onDeleted)
                }
              />
            )}
          </ScrollContent>
          <ActionBar>
            {errorMessage && (
              <Banner tone="error" icon={CircleAlert} message={errorMessage} />
            )}
            <Button
              label={saveLabel ?? t('common.save')}
              isBusy={isSubmitting}
              onPress={submitForm}
            />
          </ActionBar>
        </KeyboardAvoidingView>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
});
