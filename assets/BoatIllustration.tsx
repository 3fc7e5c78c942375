import {useId, type ReactElement} from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useIsDarkMode} from '../styles/theme';

const DAY_PALETTE = {
  skyTop: '#92D0F5',
  skyBottom: '#D3ECFB',
  sun: '#FFF6DC',
  coast: '#8CB9D5',
  sea: '#2F8BC6',
  middleWave: '#1672B0',
  frontWave: '#0A5C94',
  hull: '#10344E',
  mainsail: '#FFFFFF',
  jib: '#F0F8FE',
};

const NIGHT_PALETTE: typeof DAY_PALETTE = {
  skyTop: '#12304C',
  skyBottom: '#2F6590',
  sun: '#F3EBCF',
  coast: '#1B4262',
  sea: '#17527D',
  middleWave: '#114369',
  frontWave: '#0B3553',
  hull: '#061A2A',
  mainsail: '#E3EEF6',
  jib: '#BCD7EA',
};

/** A sailing boat at sea. It fills its parent and is cropped around the boat. */
export function BoatIllustration(): ReactElement {
  const palette = useIsDarkMode() ? NIGHT_PALETTE : DAY_PALETTE;
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 190"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.skyTop} />
          <Stop offset="1" stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={131} fill={`url(#${gradientId})`} />
      <Circle cx={292} cy={48} r={21} fill={palette.sun} />
      <Path
        d="M0 127C30 106 58 112 84 122C96 127 106 129 116 131H0Z"
        fill={palette.coast}
      />
      <Rect y={130} width={360} height={60} fill={palette.sea} />
      <Path d="M185 20V130H122C152 98 173 62 185 20Z" fill={palette.mainsail} />
      <Path d="M191 35C218 58 234 90 240 130H191Z" fill={palette.jib} />
      <Path
        d="M110 135H253C248 148 238 157 226 157H132C121 157 113 148 110 135Z"
        fill={palette.hull}
      />
      <Path
        d="M0 153C40 139 70 143 105 152C140 161 165 157 195 148C235 136 255 150 290 156C318 161 340 158 360 152V190H0Z"
        fill={palette.middleWave}
      />
      <Path
        d="M0 173C50 160 85 163 125 172C165 181 200 179 240 170C285 160 320 163 360 172V190H0Z"
        fill={palette.frontWave}
      />
    </Svg>
  );
}
