import type {ReactElement} from 'react';
import {useRecord} from '../common/app-hooks';
import {Screen} from '../common/screen/Screen';
import {BackButton} from '../common/screen/ScreenHeader';
import type {HomeStackRoutes} from '../home/routes';
import type {StackScreenProps} from '../routes';

export function BoatDetailScreen({
  route,
}: StackScreenProps<HomeStackRoutes, 'BoatDetail'>): ReactElement {
  const boat = useRecord('boat', route.params.boatId);
  return (
    <Screen title={boat?.name ?? ''} headerLeft={<BackButton />}>
      {null}
    </Screen>
  );
}
