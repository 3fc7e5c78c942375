import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../styles/theme';

/** The logo for brand-coloured backgrounds. */
export function Logo({size}: {size: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d="M34 2V39H10Z" fill={colors.onBrand} />
      <Path d="M39 13V39H56Z" fill={colors.brandHighlight} />
      <Path
        d="M1 45H63C61 56 54 62 45 62H19C10 62 3 56 1 45Z"
        fill={colors.onBrand}
      />
    </Svg>
  );
}
