/** Draws the demo's court pictures. */
import type { Sport } from '@core/profile';
import { range } from 'es-toolkit';
import { Random } from 'random';
import sharp from 'sharp';
import { drawBackdrop, type Light, type Setting } from './backdrops';
import { cameraFor, HEIGHT, WIDTH, type Camera, type Point, type Shot } from './camera';

const PAINTS = {
  clay: ['#CF6F42', '#BC6038'],
  blue: ['#2F6DB5', '#4C9468'],
  violet: ['#65519F', '#4A8A63'],
  grass: ['#62A94C', '#54963F'],
  turf: ['#2A7BD0', '#2468B3'],
  sand: ['#F4E1B5', '#EFD9A8'],
};

export type Scene = [Sport, keyof typeof PAINTS, Setting, Light];

/** Half the width and length, the net's bottom and top, and the room around the lines. */
const PLANS = {
  tennis: { x: 5.49, y: 11.89, net: [0, 1], room: 3 },
  padel: { x: 5, y: 10, net: [0, 0.9], room: 0 },
  'beach-tennis': { x: 4, y: 8, net: [0.8, 1.8], room: 2 },
};

/** From x, y to x, y, on the far half. */
const INNER_LINES: Record<Sport, number[][]> = {
  tennis: [
    [-4.11, 0, -4.11, 11.89],
    [4.11, 0, 4.11, 11.89],
    [-4.11, 6.4, 4.11, 6.4],
    [0, 0, 0, 6.4],
  ],
  padel: [
    [-5, 7, 5, 7],
    [0, 0, 0, 7],
  ],
  'beach-tennis': [],
};

const TURNS = [28, 0, -42, -18, 55];
const IRON = '#1C2B26';

const corners = (x: number, y: number): Point[] => [
  [-x, -y, 0],
  [-x, y, 0],
  [x, y, 0],
  [x, -y, 0],
];
const at = ([x, y]: Point, z: number): Point => [x, y, z];

/** A fence, a glass wall or a net: a see-through sheet with uprights. */
function screen(
  camera: Camera,
  from: Point,
  to: Point,
  top: number,
  bays: number,
  fill: string,
  bar: number,
): string[] {
  const uprights = range(bays + 1).map((bay) => {
    const foot = from.map((start, axis) => start + ((to[axis] - start) * bay) / bays) as Point;
    return camera.line(foot, at(foot, top), IRON, bar);
  });
  return [
    camera.face([from, to, at(to, top), at(from, top)], fill, 0.3),
    ...uprights,
    camera.line(at(from, top), at(to, top), IRON, bar),
  ];
}

function floodlight(camera: Camera, foot: Point): string {
  const { x, y, scale } = camera.see(at(foot, 9));
  return `${camera.line(foot, at(foot, 9), IRON, 0.16)}<circle cx="${x}" cy="${y}" r="${scale * 4}" fill="url(#glow)"/><rect x="${x - scale * 0.7}" y="${y - scale * 0.25}" width="${scale * 1.4}" height="${scale / 2}" rx="4" fill="#FFFDF0"/>`;
}

function ball(camera: Camera, spot: Point): string {
  const { x, y, scale } = camera.see(spot);
  const r = scale * 0.11;
  return `<ellipse cx="${x + r / 2}" cy="${y}" rx="${r * 1.3}" ry="${r / 2}" fill-opacity=".25"/><circle cx="${x}" cy="${y - r}" r="${r}" fill="#DDF247"/>`;
}

/** Each number gives another angle and other scenery. */
export function drawCourt([sport, paint, setting, light]: Scene, take: number): Promise<Buffer> {
  const chance = new Random(`court ${take}`);
  const { x, y, net, room } = PLANS[sport];
  const shot: Shot = {
    turn: TURNS[take % TURNS.length],
    distance: y * 2.15,
    height: y * 0.55,
    horizon: 205,
  };
  const camera = cameraFor(shot);
  const [lines, grounds] = [corners(x, y), corners(x + room, y + room)];
  const chalk = paint === 'sand' ? '#E2543B' : '#FFF';
  const posts: Point[] = [-1, 1].map((side) => [side * (x + room / 5), 0, 0]);
  const shapes = [
    '<radialGradient id="glow"><stop stop-color="#FFF8D0" stop-opacity=".8"/><stop offset="1" stop-color="#FFF8D0" stop-opacity="0"/></radialGradient>',
    drawBackdrop(setting, light, shot.horizon, chance),
    camera.face(grounds, PAINTS[paint][1]),
    camera.face(lines, PAINTS[paint][0]),
    lines.map((corner, side) => camera.line(corner, lines[(side + 1) % 4], chalk, 0.07)),
    INNER_LINES[sport].flatMap(([x1, y1, x2, y2]) =>
      [1, -1].map((half) => camera.line([x1, y1 * half, 0], [x2, y2 * half, 0], chalk, 0.07)),
    ),
    range(paint === 'sand' ? 0 : 3).flatMap((side) =>
      screen(
        camera,
        grounds[side],
        grounds[side + 1],
        side === 1 ? 3.2 : 1,
        8,
        sport === 'padel' ? '#CFEFFF' : '#0A4A38',
        0.06,
      ),
    ),
    light === 'night' ? grounds.slice(1, 3).map((foot) => floodlight(camera, foot)) : [],
    screen(camera, at(posts[0], net[0]), at(posts[1], net[0]), net[1], 70, IRON, 0.02),
    camera.line(at(posts[0], net[1]), at(posts[1], net[1]), chalk, 0.11),
    posts.map((foot) => camera.line(foot, at(foot, net[1] + 0.05), IRON, 0.14)),
    range(3).map(() => ball(camera, [chance.float(-3, 3), chance.float(-y * 0.8, -2), 0])),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes.flat().join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
