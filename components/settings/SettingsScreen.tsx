import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../common/screen/Screen';
import {BackButton} from '../common/screen/ScreenHeader';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')} headerLeft={<BackButton />}>
      {null}
    </Screen>
  );
}
