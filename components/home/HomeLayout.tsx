import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {HeaderWave} from '../../assets/HeaderWave';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics';
import {useHasLargeText} from '../../styles/theme';
import {SignedOutBanner} from '../auth/SignedOutBanner';
import {useRefreshControl} from '../sync/use-refresh-control';

interface HomeLayoutProps {
  /** Continues the header, above its wave. It scrolls at large text sizes, where it would fill the screen. */
  panel?: ReactNode;
  children: ReactNode;
}

export function HomeLayout({panel, children}: HomeLayoutProps): ReactElement {
  const refreshControl = useRefreshControl();
  const isPanelScrolling = useHasLargeText();
  const headerExtension = (
    <View style={styles.headerExtension}>
      {panel}
      <View style={styles.wave}>
        <HeaderWave />
      </View>
    </View>
  );
  return (
    <>
      {!isPanelScrolling && headerExtension}
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}>
        {isPanelScrolling && headerExtension}
        <View style={styles.column}>
          <SignedOutBanner />
          {children}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  headerExtension: {zIndex: 1},
  // Out of the flow, so that content scrolls under the wave's edge.
  wave: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    pointerEvents: 'none',
  },
  scrollContent: {flexGrow: 1},
  column: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 20,
  },
});
