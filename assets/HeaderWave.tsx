import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../styles/theme';

/** The wavy lower edge of a brand-coloured area. */
export function HeaderWave(): ReactElement {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height={14}
      viewBox="0 0 390 14"
      preserveAspectRatio="none"
      style={styles.wave}
      aria-hidden>
      <Path
        d="M0 0H390V5C340 13 300 5 240 3C160 1 110 22 0 6Z"
        fill={colors.brand}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The overlap hides a seam at fractional pixel densities.
  wave: {marginTop: -1},
});
