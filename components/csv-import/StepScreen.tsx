import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../common/Banner';
import {ActionBar} from '../common/screen/ActionBar';
import {Screen} from '../common/screen/Screen';
import {BackButton, HeaderButton} from '../common/screen/ScreenHeader';
import {StepIndicator, type ImportStep} from './StepIndicator';

interface StepScreenProps {
  step: ImportStep;
  errorMessage?: string | null;
  /** The button that leads on. */
  action?: ReactElement;
  children: ReactNode;
}

/** The frame of each step before the result. */
export function StepScreen({
  step,
  errorMessage,
  action,
  children,
}: StepScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('csvImport.title')}
      headerLeft={
        step === 'source' ? (
          <HeaderButton
            label={t('common.cancel')}
            onPress={navigation.goBack}
          />
        ) : (
          <BackButton />
        )
      }
      headerBottom={<StepIndicator currentStep={step} />}>
      {children}
      {action && (
        <ActionBar>
          {errorMessage ? (
            <Banner tone="error" icon={CircleAlert} message={errorMessage} />
          ) : null}
          {action}
        </ActionBar>
      )}
    </Screen>
  );
}
