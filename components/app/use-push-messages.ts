import {useEffect} from 'react';
import {useServices} from '../common/app-hooks';
import {showToast} from '../common/Toast';

export function usePushMessages(): void {
  const {pushGateway} = useServices();
  useEffect(
    () =>
      pushGateway.onMessage(({title, body}) => showToast('info', title, body)),
    [pushGateway],
  );
}
