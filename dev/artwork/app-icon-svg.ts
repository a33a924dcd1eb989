import { THEME_COLORS } from '@/constants/theme';

const { background: NAVY, accent: CYAN } = THEME_COLORS.dark;

const DEFINITIONS = `<defs>
  <radialGradient id="sky" cx="50%" cy="30%" r="80%">
    <stop offset="0" stop-color="#1C3566"/><stop offset="1" stop-color="${NAVY}"/>
  </radialGradient>
  <linearGradient id="pin" x1="0.2" y1="0" x2="0.7" y2="1">
    <stop offset="0" stop-color="#8CF1FF"/><stop offset="0.45" stop-color="${CYAN}"/><stop offset="1" stop-color="#17A9E6"/>
  </linearGradient>
  <mask id="quadcopter" maskUnits="userSpaceOnUse" x="0" y="0" width="1024" height="1024">
    <rect width="1024" height="1024" fill="#FFF"/>
    <g transform="translate(512 402)" fill="none" stroke="#000" stroke-linecap="round">
      <path d="M-88-88 88 88M88-88-88 88" stroke-width="32"/>
      <rect x="-37" y="-42" width="74" height="84" rx="28" fill="#000" stroke="none"/>
      ${[0, 90, 180, 270].map((angle) => `<path d="M-103-26A64 64 0 1 1-26-103" stroke-width="24" transform="rotate(${angle})"/>`).join('')}
    </g>
  </mask>
</defs>`;

const SKY = '<rect width="1024" height="1024" fill="url(#sky)"/>';

/** A map pin with a quadcopter cut out, above a landing spot. Centred in the 1024 unit canvas. */
function drawLogo(pinFill: string, spotColor: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="M372 776C312 787 274 804 274 824c0 35 107 64 238 64s238-29 238-64c0-20-38-37-98-48" fill="none"
      stroke="${spotColor}" stroke-width="20" stroke-linecap="round" opacity="0.55"/>
    <ellipse cx="512" cy="824" rx="76" ry="20" fill="${spotColor}"/>
    <path d="M512 136a266 266 0 0 1 266 266c0 140-132 262-240 350a42 42 0 0 1-52 0C378 664 246 542 246 402a266 266 0 0 1 266-266z"
      fill="${pinFill}" mask="url(#quadcopter)"/>
  </g>`;
}

function wrapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${DEFINITIONS}${content}</svg>`;
}

// Android masks an adaptive icon to a circle of 66/108 of its size.
const ADAPTIVE_SCALE = 0.66;

export const appIcons = [
  { name: 'icon', sizePx: 1024, svg: wrapSvg(SKY + drawLogo('url(#pin)', CYAN, 1)) },
  { name: 'adaptive-icon', sizePx: 1024, svg: wrapSvg(drawLogo('url(#pin)', CYAN, ADAPTIVE_SCALE)) },
  { name: 'monochrome-icon', sizePx: 1024, svg: wrapSvg(drawLogo('#FFF', '#FFF', ADAPTIVE_SCALE)) },
  { name: 'splash-icon', sizePx: 1024, svg: wrapSvg(drawLogo('url(#pin)', CYAN, 1.1)) },
  { name: 'notification-icon', sizePx: 96, svg: wrapSvg(drawLogo('#FFF', '#FFF', 1.25)) },
];
