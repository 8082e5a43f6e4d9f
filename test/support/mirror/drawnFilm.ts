/** Draws the made-up player well enough for the real pose model, as a film that Chromium plays as its camera. */
import { between, type Point } from '@core/mirror/geometry';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { IMPACT_MS, play, SWING_MS } from './madeUpPlayer';

const SKIN = '#d9a07a';
const SHIRT = '#d8342c';
const SHORTS = '#f4f4f0';

const stroke = (points: Point[], width: number, color: string, fill = 'none') =>
  `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" stroke-width="${width}" stroke="${color}" fill="${fill}"/>`;
const limb = (points: Point[], width: number, color: string) =>
  stroke(points, width + 1.5, '#0006') + stroke(points, width, color);

function drawPlayer(joints: Point[]) {
  const sides = [0, 1].map((side) => joints.filter((_, joint) => joint % 2 === side));
  const neck = between(joints[0], joints[1]);
  return [
    ...sides.flatMap(([shoulder, elbow, wrist, hip, knee, ankle]) => [
      limb([hip, knee, ankle], 12, SKIN),
      limb([ankle, { x: ankle.x * 1.15, y: ankle.y + 6 }], 11, SHORTS),
      limb([hip, between(hip, knee, 0.5)], 19, SHORTS),
      limb([shoulder, elbow, between(elbow, wrist, 1.25)], 8, SKIN),
      limb([shoulder, between(shoulder, elbow, 0.4)], 12, SHIRT),
    ]),
    limb([neck, { x: neck.x, y: neck.y - 18 }], 11, SKIN),
    stroke(
      [0, 1, 7, 6, 0].map((joint) => joints[joint]),
      12,
      SHIRT,
      SHIRT,
    ),
    `<ellipse cx="${neck.x}" cy="${neck.y - 21}" rx="11" ry="3.5" fill="${SKIN}"/>`,
    `<ellipse cx="${neck.x}" cy="${neck.y - 24}" rx="9" ry="11" fill="#2d1c12"/>`,
  ].join('');
}

export function drawFrame({ t, joints }: { t: number; joints: Point[] }, width: number) {
  const flown = Math.abs((t % SWING_MS) - IMPACT_MS);
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${(width * 9) / 16}" viewBox="-320 -230 640 360">
    <path d="M-320 -230h640v360h-640z" fill="#4c7a5a"/>
    <path d="M-90 -190h180l130 270h-440zM-125 -115h250M-165 -35h330M0 -35v-125" fill="#3d64a0" stroke="#dde"/>
    <circle cx="${60 + flown / 9}" cy="${-20 - flown / 7}" r="3" fill="#e6f94c"/>
    <g stroke-linecap="round" stroke-linejoin="round">${drawPlayer(joints)}</g>
  </svg>`;
  return sharp(Buffer.from(picture)).jpeg().toBuffer();
}

/** The path must end in .mjpeg, which Chromium loops at 30 frames a second. */
export async function drawFilm(path: string, swings: string[], width = 640) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await Promise.all(play(swings).map((frame) => drawFrame(frame, width))));
}
