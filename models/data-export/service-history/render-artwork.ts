import {DAY_PALETTE, ILLUSTRATION, LOGO} from '../../../assets/artwork';
import {LIGHT_COLORS} from '../../../styles/colors';
import {html, type Html} from './html';

export function renderLogo(): Html {
  return html`<svg viewBox="${LOGO.viewBox}">
    ${LOGO.shapes.map(({path, color}) => renderPath(path, LIGHT_COLORS[color]))}
  </svg>`;
}

export function renderIllustration(): Html {
  const {viewBox, skyPath, shapes} = ILLUSTRATION;
  return html`<svg
    class="cover"
    viewBox="${viewBox}"
    preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="${DAY_PALETTE.skyTop}" />
      <stop offset="1" stop-color="${DAY_PALETTE.skyBottom}" />
    </linearGradient>
    ${renderPath(skyPath, 'url(#sky)')}
    ${shapes.map(({path, color}) => renderPath(path, DAY_PALETTE[color]))}
  </svg>`;
}

function renderPath(path: string, fill: string): Html {
  return html`<path d="${path}" fill="${fill}" />`;
}
