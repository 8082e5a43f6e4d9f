/** Draws the icon, splash mark, notification icon and favicons. */
import { ICON_SVG, MARK_SVG, svg } from '@core/logo';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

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
  await sharp(Buffer.from(ICON_SVG)).removeAlpha().toFile('assets/icon.png');
  await sharp(Buffer.from(MARK_SVG)).toFile('assets/mark.png');
  await sharp(Buffer.from(outline)).resize(96).toFile('assets/notification.png');
  await sharp(Buffer.from(ICON_SVG)).resize(48).toFile('assets/favicon.png');
  for (const size of [192, 512])
    await sharp(Buffer.from(ICON_SVG)).resize(size).toFile(`public/icons/${size}.png`);
}

void drawIcons();
