import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../styles/theme';
import {LOGO} from './artwork';

/** The logo for brand-coloured backgrounds. */
export function Logo({size}: {size: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={LOGO.viewBox} aria-hidden>
      {LOGO.shapes.map(({path, color}) => (
        <Path key={path} d={path} fill={colors[color]} />
      ))}
    </Svg>
  );
}
