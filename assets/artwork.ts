// Plain data, because both the screens and printed HTML draw it.

export const DAY_PALETTE = {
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

export const NIGHT_PALETTE: typeof DAY_PALETTE = {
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

/** `shapes` are drawn in order over the sky, and `color` is a key of a palette. */
export const ILLUSTRATION = {
  viewBox: '0 0 360 190',
  skyPath: 'M0 0H360V131H0Z',
  shapes: [
    {color: 'sun', path: 'M279 48a21 21 0 1 0 42 0a21 21 0 1 0 -42 0Z'},
    {
      color: 'coast',
      path: 'M0 127C30 106 58 112 84 122C96 127 106 129 116 131H0Z',
    },
    {color: 'sea', path: 'M0 130H360V190H0Z'},
    {color: 'mainsail', path: 'M185 20V130H122C152 98 173 62 185 20Z'},
    {color: 'jib', path: 'M191 35C218 58 234 90 240 130H191Z'},
    {
      color: 'hull',
      path: 'M110 135H253C248 148 238 157 226 157H132C121 157 113 148 110 135Z',
    },
    {
      color: 'middleWave',
      path: 'M0 153C40 139 70 143 105 152C140 161 165 157 195 148C235 136 255 150 290 156C318 161 340 158 360 152V190H0Z',
    },
    {
      color: 'frontWave',
      path: 'M0 173C50 160 85 163 125 172C165 181 200 179 240 170C285 160 320 163 360 172V190H0Z',
    },
  ],
} as const;

/** `color` is the name of a theme colour. */
export const LOGO = {
  viewBox: '0 0 64 64',
  shapes: [
    {color: 'onBrand', path: 'M34 2V39H10Z'},
    {color: 'brandHighlight', path: 'M39 13V39H56Z'},
    {color: 'onBrand', path: 'M1 45H63C61 56 54 62 45 62H19C10 62 3 56 1 45Z'},
  ],
} as const;
