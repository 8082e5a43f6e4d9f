/** Draws the icon, splash mark, notification icon and favicons: a ball that has just clipped the net. */
import { BRAND } from '@core/brand';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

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

const svg = (content: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`);

const icon = svg(`<rect width="1024" height="1024" fill="${BRAND.court}"/>${net}${ball}`);
// Inside the circle that Android's launchers never crop.
const mark = svg(`
  <clipPath id="safe"><circle cx="512" cy="512" r="512"/></clipPath>
  <g transform="translate(154 154) scale(.7)"><g clip-path="url(#safe)">${net}${ball}</g></g>`);

// Android keeps only a notification icon's outline, so the seams are cut out.
const outline = svg(`
  <mask id="seams">
    <rect width="1024" height="1024" fill="white"/>
    <path d="M200 200q240 312 0 624M824 200q-240 312 0 624" transform="rotate(24 512 512)"
      fill="none" stroke="black" stroke-width="72"/>
  </mask>
  <circle cx="512" cy="512" r="432" fill="white" mask="url(#seams)"/>`);

async function drawIcons(): Promise<void> {
  await mkdir('public/icons', { recursive: true });
  await sharp(icon).removeAlpha().toFile('assets/icon.png');
  await sharp(mark).toFile('assets/mark.png');
  await sharp(outline).resize(96).toFile('assets/notification.png');
  await sharp(icon).resize(48).toFile('assets/favicon.png');
  for (const size of [192, 512]) await sharp(icon).resize(size).toFile(`public/icons/${size}.png`);
}

void drawIcons();
