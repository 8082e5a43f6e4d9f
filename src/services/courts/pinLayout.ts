/** Keeps a map readable: pins that would touch become one, and a name shows only where it fits. */
import type { CourtPin, Landmark } from '@core/api/courts';
import { TOUCH_SIZE } from '@/theme/metrics';
import { project, type Size, type Spot } from './viewport';

export const PIN_SIZE = 32;
export const LABEL: Size = { width: 132, height: 22 };
const LETTER_WIDTH = 6.6;

export interface PinGroup {
  /** It stands where the first one does. */
  courts: CourtPin[];
  labelSide: 'below' | 'above' | null;
}

/** Around its centre. */
type Box = Spot & Size;

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const square = (spot: Spot, side: number): Box => ({ ...spot, width: side, height: side });

const labelBox = (name: string, { x, y }: Spot, shift: number = 0): Box => ({
  x,
  y: y + shift,
  width: Math.min(LABEL.width, name.length * LETTER_WIDTH + 12),
  height: LABEL.height,
});

/** Earlier courts win the room, and towns get what is left. */
export function layOutPins(
  courts: CourtPin[],
  landmarks: Landmark[],
  zoom: number,
): { groups: PinGroup[]; towns: Landmark[] } {
  const gathered: { spot: Spot; courts: CourtPin[] }[] = [];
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

  const reach = (PIN_SIZE + LABEL.height) / 2 + 1;
  const groups = gathered.map(({ spot, courts: members }): PinGroup => {
    const fits = (side: string): boolean =>
      members.length === 1 &&
      claim(labelBox(members[0].name, spot, side === 'below' ? reach : -reach));
    return { courts: members, labelSide: (['below', 'above'] as const).find(fits) ?? null };
  });
  return {
    groups,
    towns: landmarks.filter((town) => claim(labelBox(town.name, project(town, zoom)))),
  };
}
