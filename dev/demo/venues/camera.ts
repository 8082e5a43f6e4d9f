/** Turns metres on a court into SVG shapes: x runs along the net, y away from it, z up. */
export type Point = [x: number, y: number, z: number];

export const WIDTH = 1080;
export const HEIGHT = 720;

export interface Shot {
  /** Around the court, in degrees; 0 is behind the baseline. */
  turn: number;
  distance: number;
  height: number;
  /** In pixels from the top. */
  horizon: number;
}

export interface Camera {
  horizon: number;
  /** Where a point lands in the picture, and how many pixels a metre takes there. */
  see: (point: Point) => { x: number; y: number; scale: number };
  face: (points: Point[], fill: string, opacity?: number) => string;
  line: (from: Point, to: Point, color: string, metresWide: number) => string;
}

const FOCAL_PIXELS = 1000;

export function cameraFor({ turn, distance, height, horizon }: Shot): Camera {
  const [sin, cos] = [Math.sin((turn * Math.PI) / 180), Math.cos((turn * Math.PI) / 180)];
  const see: Camera['see'] = ([x, y, z]) => {
    const scale = FOCAL_PIXELS / (distance + x * sin + y * cos);
    return { x: WIDTH / 2 + (x * cos - y * sin) * scale, y: horizon + (height - z) * scale, scale };
  };
  const written = (points: Point[]): string =>
    points
      .map(see)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  return {
    horizon,
    see,
    face: (points, fill, opacity = 1) =>
      `<polygon points="${written(points)}" fill="${fill}" fill-opacity="${opacity}"/>`,
    line: (from, to, color, metresWide) =>
      `<polyline points="${written([from, to])}" stroke="${color}" stroke-linecap="round" stroke-width="${(metresWide * (see(from).scale + see(to).scale)) / 2}"/>`,
  };
}
