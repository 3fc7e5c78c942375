import {useId, type ReactElement} from 'react';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useIsDarkMode} from '../styles/theme';
import {DAY_PALETTE, ILLUSTRATION, NIGHT_PALETTE} from './artwork';

/** A sailing boat at sea. It fills its parent and is cropped around the boat. */
export function BoatIllustration(): ReactElement {
  const palette = useIsDarkMode() ? NIGHT_PALETTE : DAY_PALETTE;
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={ILLUSTRATION.viewBox}
      preserveAspectRatio="xMidYMid slice"
      aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.skyTop} />
          <Stop offset="1" stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Path d={ILLUSTRATION.skyPath} fill={`url(#${gradientId})`} />
      {ILLUSTRATION.shapes.map(({path, color}) => (
        <Path key={path} d={path} fill={palette[color]} />
      ))}
    </Svg>
  );
}
