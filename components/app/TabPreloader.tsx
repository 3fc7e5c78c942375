import type {NavigationHelpers, ParamListBase} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useServices} from '../common/app-hooks';

// After the first sync and the alert schedule, with a pause for input between tabs.
const FIRST_DELAY_MS = 1100;
const INTERVAL_MS = 500;

export interface TabPreloaderProps {
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** Renders the other tabs shortly after launch, so that opening one only has to show it. */
export function TabPreloader({
  navigation,
  children,
}: TabPreloaderProps): ReactNode {
  const {clock} = useServices();

  useEffect(() => {
    function preloadTab(tabIndex: number): void {
      const {index, routes} = navigation.getState();
      const route = routes[tabIndex];
      // Preloading would clear the parameters with which a tab was opened.
      if (route && tabIndex !== index && route.params === undefined) {
        navigation.preload(route.name);
      }
    }

    const cancelFunctions = navigation
      .getState()
      .routes.map((_route, tabIndex) =>
        clock.startTimer(
          () => preloadTab(tabIndex),
          FIRST_DELAY_MS + tabIndex * INTERVAL_MS,
        ),
      );
    return () => cancelFunctions.forEach(cancelTimer => cancelTimer());
  }, [clock, navigation]);

  return children;
}
