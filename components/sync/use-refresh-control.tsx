import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useColors} from '../../styles/theme';
import {useManualSync} from './use-manual-sync';

/** The `refreshControl` of a list or scroll view: pulling it down syncs. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const {isSyncing, startSync} = useManualSync();
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
