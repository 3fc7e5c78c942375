import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {RootNavigator} from '..';
import type {OpenSession} from '../../store/session/session-manager';
import {createThemedStyles} from '../../styles/theme';
import {SignInFlow} from '../auth';
import {useSessionState} from '../common/app-hooks';
import {BrandScreen} from '../common/screen/BrandScreen';
import {RestoreGate} from '../sync/RestoreGate';
import {StorageFailureScreen} from './StorageFailureScreen';
import {usePushMessages} from './use-push-messages';

export function SessionView(): ReactElement {
  const session = useSessionState();
  switch (session.status) {
    case 'loading':
      return <BrandScreen isLoading />;
    case 'unreadable':
      return <StorageFailureScreen canRestore={session.canRestore} />;
    case 'signedOut':
      return <SignInFlow wasAccountDeleted={session.wasAccountDeleted} />;
    case 'open':
      return <AccountView key={session.account.userId} session={session} />;
  }
}

/** After a 401, Sign-in covers the screens without unmounting them, so an open form keeps its input. */
function AccountView({session}: {session: OpenSession}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  usePushMessages();
  return (
    <Provider store={session.accountStore.store}>
      <View
        aria-hidden={session.isSignInRequired}
        style={[
          styles.screens,
          {paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        <RestoreGate>
          <RootNavigator />
        </RestoreGate>
      </View>
      {session.isSignInRequired && (
        <View style={StyleSheet.absoluteFill}>
          <SignInFlow expiredEmail={session.account.email} />
        </View>
      )}
    </Provider>
  );
}

const useStyles = createThemedStyles(colors => ({
  screens: {flex: 1, backgroundColor: colors.brand},
}));
