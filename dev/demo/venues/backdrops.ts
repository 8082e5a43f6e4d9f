/** What lies behind a drawn court, down to the bottom of the picture. */
import { range } from 'es-toolkit';
import type { Random } from 'random';
import { HEIGHT, WIDTH } from './camera';

const LIGHTS = {
  day: {
    high: '#4FA3E3',
    low: '#DDF1FB',
    sun: '#FFFBE0',
    far: '#9CC4B4',
    near: ['#2F7248', '#3F8A55', '#27603F'],
    sea: '#2C93B8',
  },
  sunset: {
    high: '#6C6BB5',
    low: '#FFC58A',
    sun: '#FFF0C2',
    far: '#B88A93',
    near: ['#3C5A43', '#4B6B47', '#30493A'],
    sea: '#5C7FAE',
  },
  night: {
    high: '#0B1433',
    low: '#33487E',
    sun: '#E9EEFA',
    far: '#22325A',
    near: ['#12302B', '#183B31', '#0E2624'],
    sea: '#16284D',
  },
};
export type Light = keyof typeof LIGHTS;
export type Setting = 'park' | 'town' | 'shore' | 'hall';

const band = (top: number, bottom: number, fill: string): string =>
  `<rect y="${top}" width="${WIDTH}" height="${bottom - top}" fill="${fill}"/>`;

function hall(horizon: number): string {
  const floor = horizon + 130;
  const windows = range(9).map(
    (pane) =>
      `<rect x="${pane * 124 - 4}" y="${horizon - 50}" width="96" height="70" rx="6" fill="#CFE9F7"/>`,
  );
  const arches = range(4).map((rib) => {
    const top = horizon - 110 - rib * rib * 12 - rib * 22;
    const lamps = [-1, 0, 1].map(
      (side) =>
        `<ellipse cx="${WIDTH / 2 + side * (190 + rib * 60)}" cy="${top + 18 + Math.abs(side) * (7 + rib * 6)}" rx="${22 + rib * 8}" ry="${4 + rib}" fill="#FFFBE6"/>`,
    );
    return `<path d="M-40 ${top + 70}Q${WIDTH / 2} ${top - 70} ${WIDTH + 40} ${top + 70}" fill="none" stroke="#B98A55" stroke-width="${10 + rib * 5}"/>${lamps.join('')}`;
  });
  return [
    band(0, floor, '#37424A'),
    band(horizon - 70, floor, '#55646D'),
    ...windows,
    ...arches,
    band(floor, HEIGHT, '#2B343A'),
  ].join('');
}

function houses(ground: number, chance: Random, opacity: number): string[] {
  return range(15).map((plot) => {
    const [left, top] = [plot * 76 - 20, ground - chance.int(90, 170)];
    const wall = chance.choice(['#F6E7C8', '#F2C9B4', '#FBF6EC', '#EBCB7A', '#BFD8E4']);
    const panes = range(6).map(
      (pane) =>
        `<rect x="${left + 12 + (pane % 3) * 20}" y="${top + 14 + Math.floor(pane / 3) * 30}" width="10" height="16" fill="#56707F"/>`,
    );
    return `<g opacity="${opacity}"><rect x="${left}" y="${top}" width="74" height="${ground - top}" fill="${wall}"/><path d="M${left - 3} ${top}l14 -18h52l14 18z" fill="#C1613C"/>${panes.join('')}</g>`;
  });
}

export function drawBackdrop(
  setting: Setting,
  light: Light,
  horizon: number,
  chance: Random,
): string {
  if (setting === 'hall') return hall(horizon);
  const { high, low, sun, far, near, sea } = LIGHTS[light];
  const ground = horizon + 110;
  const [sunX, sunY] = [chance.int(150, 930), light === 'sunset' ? horizon - 70 : 70];
  const sky = [
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${high}"/><stop offset=".8" stop-color="${low}"/></linearGradient>`,
    band(0, ground, 'url(#sky)'),
    ...[70, 48, 30].map(
      (r) =>
        `<circle cx="${sunX}" cy="${sunY}" r="${r}" fill="${sun}" fill-opacity="${r === 30 ? 1 : 0.14}"/>`,
    ),
    ...range(light === 'night' ? 0 : 4).map(
      (cloud) =>
        `<path d="M${cloud * 280 + chance.int(0, 120)} ${chance.int(60, 150)}a18 18 0 0 1 20-24a32 32 0 0 1 60-6a24 24 0 0 1 38 30z" fill="#FFF" fill-opacity=".6"/>`,
    ),
  ];
  if (setting === 'shore') {
    const surf = `<path d="M0 ${ground}q135-22 270 0t270 0t270 0t270 0V${HEIGHT}H0z" fill="#EBD3A0" stroke="#FFF" stroke-width="5"/>`;
    return [...sky, band(horizon, HEIGHT, sea), surf].join('');
  }
  const tallest = setting === 'town' ? 30 : 70;
  return [
    ...sky,
    `<path d="M0 ${horizon}q200-${chance.int(50, 130)} 420-10t660-30V${ground}H0z" fill="${far}"/>`,
    ...(setting === 'town' ? houses(ground, chance, light === 'night' ? 0.35 : 1) : []),
    ...range(46).map((tree) => {
      const r = chance.int(tallest / 2, tallest);
      return `<circle cx="${((tree * 7) % 46) * 24}" cy="${ground - r * 0.6}" r="${r}" fill="${chance.choice(near)}"/>`;
    }),
    band(ground, HEIGHT, near[1]),
  ].join('');
}
