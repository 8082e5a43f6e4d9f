/** Keeps a map readable: pins that would touch become one, and a name shows only where it fits. */
import type { Landmark, MapPin } from '@core/api/courtShapes';
import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { TOUCH_SIZE } from '@/theme/metrics';
import { project, spotOf, type Size, type Spot, type Viewport } from './viewport';

export const PIN_SIZE = 30;
/** The most room that a name takes: two lines. */
export const LABEL: Size = { width: 104, height: 28 };
export const LABEL_LINE = 13;
const LETTER_WIDTH = 6;
/** The map's top corners, as far as the scale and the buttons reach. */
const SCALE_CORNER: Size = { width: 120, height: 50 };
const BUTTONS_CORNER: Size = { width: 140, height: 64 };

export interface PinGroup {
  /** It stands where the first one does. */
  courts: MapPin[];
  /** With those that the server left out. */
  count: number;
  labelSide: 'below' | 'above' | null;
}

interface PinLayout {
  groups: PinGroup[];
  towns: Landmark[];
}

/** Around its centre. */
type Box = Spot & Size;

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const square = (spot: Spot, side: number): Box => ({ ...spot, width: side, height: side });

export const textWidth = (line: string): number => line.length * LETTER_WIDTH + 8;

/** Broken near its middle, since narrow labels get in each other's way less. Only its end is cut. */
export function labelLines(name: string): string[] {
  const spaces = [...name.matchAll(/ /g)]
    .map(({ index }) => index)
    .filter((index, nth) => nth === 0 || textWidth(name.slice(0, index)) <= LABEL.width);
  const cut = minBy(spaces, (index) => Math.abs(index - name.length / 2));
  return cut === undefined ? [name] : [name.slice(0, cut), name.slice(cut + 1)];
}

function labelBox(name: string, { x, y }: Spot, side: PinGroup['labelSide']): Box {
  const reach = (PIN_SIZE + LABEL.height) / 2 + 0.5;
  const width = Math.min(LABEL.width, Math.max(...labelLines(name).map(textWidth)));
  return { x, y: side === 'below' ? y + reach : y - reach, width, height: LABEL.height };
}

const townBox = (name: string, spot: Spot): Box => ({
  ...spot,
  width: textWidth(name),
  height: LABEL.height,
});

/** Earlier courts win the room, and towns get what is left. */
export function layOutPins(courts: MapPin[], landmarks: Landmark[], zoom: number): PinLayout {
  const gathered: { spot: Spot; courts: MapPin[] }[] = [];
  for (const court of courts) {
    const spot = project(court.pin, zoom);
    const host = gathered.find((other) =>
      overlap(square(other.spot, TOUCH_SIZE), square(spot, TOUCH_SIZE)),
    );
    if (host) host.courts.push(court);
    else gathered.push({ spot, courts: [court] });
  }

  const taken = gathered.map(({ spot }) => square(spot, PIN_SIZE));
  function claim(box: Box): boolean {
    const isFree = !taken.some((other) => overlap(other, box));
    if (isFree) taken.push(box);
    return isFree;
  }

  const groups = gathered.map(({ spot, courts: members }): PinGroup => {
    const count = sumBy(members, ({ others = 0 }) => 1 + others);
    const fits = (side: PinGroup['labelSide']): boolean =>
      count === 1 && claim(labelBox(members[0].name, spot, side));
    return { courts: members, count, labelSide: (['below', 'above'] as const).find(fits) ?? null };
  });
  const towns = landmarks.filter((town) => claim(townBox(town.name, project(town, zoom))));
  return { groups, towns };
}

/** Leaves out each name that the scale or the buttons would cover. */
export function clearOfControls(
  { groups, towns }: PinLayout,
  viewport: Viewport,
  size: Size,
  hasButtons: boolean,
): PinLayout {
  const corner = (own: Size, left: number): Box => ({
    ...own,
    x: left + own.width / 2,
    y: own.height / 2,
  });
  const controls = [corner(SCALE_CORNER, 0)];
  if (hasButtons) controls.push(corner(BUTTONS_CORNER, size.width - BUTTONS_CORNER.width));
  const isClear = (box: Box): boolean => !controls.some((control) => overlap(control, box));
  return {
    groups: groups.map((group) => {
      const [{ name, pin }] = group.courts;
      const label = labelBox(name, spotOf(pin, viewport, size), group.labelSide);
      return isClear(label) ? group : { ...group, labelSide: null };
    }),
    towns: towns.filter((town) => isClear(townBox(town.name, spotOf(town, viewport, size)))),
  };
}
