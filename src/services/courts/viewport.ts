/** What part of the world a map shows, in the Web Mercator projection that every street map uses. */
import type { Place } from '@core/courts';
// Two later scripts share this file, which puts it and its imports in the first load.
import { WIDEST_MAP_METRES } from '@core/courts/mapLimits';
import { clamp } from 'es-toolkit/math';

export interface Viewport {
  centre: Place;
  /** The world is 256 points wide at 0, and doubles with each step. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

/** Around its middle, with the metres from there to an edge. */
export type Square = Place & { metres: number };

export const ZOOM = { least: 9, city: 12, district: 13, street: 16, most: 18 } as const;

const EQUATOR_METRES = 40_075_017;
const DEGREE = Math.PI / 180;
/** Room for a pin's label and, above it, for the map's buttons. */
const MARGIN: Spot = { x: 48, y: 88 };
const SQUARE_STEP = 128;

const worldWidth = (zoom: number): number => 256 * 2 ** zoom;

/** From where the equator meets the prime meridian, with y growing southward. */
export function project({ lat, lng }: Place, zoom: number): Spot {
  const perRadian = worldWidth(zoom) / (2 * Math.PI);
  return { x: lng * DEGREE * perRadian, y: -Math.asinh(Math.tan(lat * DEGREE)) * perRadian };
}

function unproject({ x, y }: Spot, zoom: number): Place {
  const perRadian = worldWidth(zoom) / (2 * Math.PI);
  return {
    lat: clamp(Math.atan(Math.sinh(-y / perRadian)) / DEGREE, -85, 85),
    lng: clamp(x / perRadian / DEGREE, -180, 180),
  };
}

export function spotOf(place: Place, { centre, zoom }: Viewport, size: Size): Spot {
  const [point, middle] = [project(place, zoom), project(centre, zoom)];
  return { x: point.x - middle.x + size.width / 2, y: point.y - middle.y + size.height / 2 };
}

export function placeAt({ x, y }: Spot, { centre, zoom }: Viewport, size: Size): Place {
  const middle = project(centre, zoom);
  return unproject({ x: middle.x + x - size.width / 2, y: middle.y + y - size.height / 2 }, zoom);
}

export function isInView({ x, y }: Spot, size: Size, inset: Spot = { x: 0, y: 0 }): boolean {
  return Math.min(x, size.width - x) >= inset.x && Math.min(y, size.height - y) >= inset.y;
}

export function dragged({ centre, zoom }: Viewport, by: Spot): Viewport {
  const { x, y } = project(centre, zoom);
  return { centre: unproject({ x: x - by.x, y: y - by.y }, zoom), zoom };
}

export function zoomed({ centre, zoom }: Viewport, steps: number): Viewport {
  return { centre, zoom: clamp(zoom + steps, ZOOM.least, ZOOM.most) };
}

export function metresPerPoint({ centre, zoom }: Viewport): number {
  return (EQUATOR_METRES * Math.cos(centre.lat * DEGREE)) / worldWidth(zoom);
}

/** A square that holds the view. It moves in steps, so that a small drag asks for the same one. */
export function squareAround({ centre, zoom }: Viewport, { width, height }: Size): Square {
  const whole = Math.floor(zoom);
  const { x, y } = project(centre, whole);
  const stepped = (points: number): number => Math.round(points / SQUARE_STEP) * SQUARE_STEP;
  const middle = unproject({ x: stepped(x), y: stepped(y) }, whole);
  const points = Math.max(width, height) / 2 + SQUARE_STEP;
  const metres = Math.ceil(points * metresPerPoint({ centre: middle, zoom: whole }));
  return { ...middle, metres: Math.min(metres, WIDEST_MAP_METRES) };
}

/** The closest view, up to `closest`, that holds all of these places. */
export function framing(places: Place[], size: Size, closest: number): Viewport {
  const points = places.map((place) => project(place, 0));
  const along = (axis: keyof Spot, room: number): { middle: number; zoom: number } => {
    const values = points.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const usable = Math.max(room - 2 * MARGIN[axis], room / 2);
    return { middle: (least + most) / 2, zoom: Math.log2(usable / (most - least)) };
  };
  const [x, y] = [along('x', size.width), along('y', size.height)];
  return {
    centre: unproject({ x: x.middle, y: y.middle }, 0),
    zoom: clamp(Math.min(x.zoom, y.zoom), ZOOM.least, closest),
  };
}
