import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BoatSwitcher} from '../common/BoatSwitcher';
import {NoBoatState} from '../common/NoBoatState';
import {Screen} from '../common/screen/Screen';

export function TripsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.trips')} headerBottom={<BoatSwitcher />}>
      <NoBoatState message={t('common.tabs.trips')} />
    </Screen>
  );
}
