import type {ReactElement} from 'react';
import type {RefreshControlProps} from 'react-native';

export function useRefreshControl():
  ReactElement<RefreshControlProps> | undefined {
  return undefined;
}
