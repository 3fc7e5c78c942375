import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';

export function DocumentsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.documents')} headerBottom={<BoatSwitcher />}>
      <NoBoatState message={t('common.tabs.documents')} />
    </Screen>
  );
}
