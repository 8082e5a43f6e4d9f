/** The logo: a ball that has just clipped the net. */
/* eslint-disable letcord/translated-text -- drawings */
import { BRAND } from './brand';

const ball = `
  <circle cx="560" cy="412" r="170" fill="${BRAND.ball}"/>
  <path d="M440 292q92 120 0 240M680 292q-92 120 0 240" transform="rotate(24 560 412)"
    fill="none" stroke="${BRAND.court}" stroke-width="16"/>`;

const net = `
  <pattern id="mesh" width="64" height="64" patternUnits="userSpaceOnUse">
    <path d="M32 0v64M0 32h64" stroke="${BRAND.mint}" stroke-opacity=".35" stroke-width="6"/>
  </pattern>
  <path d="M0 560Q512 672 1024 560V1024H0z" fill="url(#mesh)"/>
  <path d="M-20 556Q512 672 1044 556" fill="none" stroke="white" stroke-width="56"/>`;

export const svg = (content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;

export const ICON_SVG = svg(
  `<rect width="1024" height="1024" fill="${BRAND.court}"/>${net}${ball}`,
);
// Inside the circle that Android's launchers never crop.
export const MARK_SVG = svg(`
  <clipPath id="safe"><circle cx="512" cy="512" r="512"/></clipPath>
  <g transform="translate(154 154) scale(.7)"><g clip-path="url(#safe)">${net}${ball}</g></g>`);
