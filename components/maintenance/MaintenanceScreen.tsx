import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';

export function MaintenanceScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('common.tabs.maintenance')}
      headerBottom={<BoatSwitcher />}>
      <NoBoatState message={t('common.tabs.maintenance')} />
    </Screen>
  );
}
