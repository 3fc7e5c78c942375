import {useEffect, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/app/ErrorBoundary';
import {SessionView} from './components/app/SessionView';
import {AppContext, type AppContextValue} from './components/common/app-hooks';
import {ToastHost} from './components/common/Toast';
import type {AppServices} from './services/app-services';
import {createAppEnvironment} from './store/app-environment';
import {SessionManager} from './store/session/session-manager';

function createAppContextValue(services: AppServices): AppContextValue {
  const environment = createAppEnvironment(services);
  return {...environment, sessionManager: new SessionManager(environment)};
}

export function App({services}: {services: AppServices}): ReactElement {
  const [context] = useState(() => createAppContextValue(services));

  useEffect(() => {
    const {sessionManager} = context;
    sessionManager.openSession();
    const unsubscribe = context.services.lifecycle.subscribe(isForeground => {
      if (isForeground) {
        sessionManager.renewTokenIfDue();
      }
    });
    return () => {
      unsubscribe();
      sessionManager.closeSession();
    };
  }, [context]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={context}>
          <I18nextProvider i18n={context.i18n}>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary crashReports={services.crashReports}>
              <SessionView />
            </ErrorBoundary>
            <ToastHost />
          </I18nextProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
