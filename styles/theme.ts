import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

const LARGE_FONT_SCALE = 1.3;

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}

/** True at text sizes where side-by-side content must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Builds both style sheets once and returns the hook that picks one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
