import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Provider} from 'react-redux';
import {RootNavigator} from '..';
import type {OpenSession} from '../../store/session/session-manager';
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
  usePushMessages();
  return (
    <Provider store={session.accountStore.store}>
      <View aria-hidden={session.isSignInRequired} style={styles.screens}>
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

const styles = StyleSheet.create({
  screens: {flex: 1},
});
