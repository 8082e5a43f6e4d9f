import { metresBetween, type Place } from '@core/courts';

/** A little under the true figure, so that a cell is never narrower than the reach. */
const METRES_PER_DEGREE = 110_000;

interface PinGrid<Item> {
  /** Those within reach of a place. */
  near: (place: Place) => Item[];
  remove: (item: Item) => void;
}

/** Finds neighbours in nine cells, however many pins there are elsewhere. */
export function pinGrid<Item extends { pin: Place }>(items: Item[], reach: number): PinGrid<Item> {
  const side = reach / METRES_PER_DEGREE;
  function keyOf({ lat, lng }: Place, north: number = 0, east: number = 0): string {
    const row = Math.floor(lat / side) + north;
    const eastward = Math.cos((row * side * Math.PI) / 180);
    return `${row} ${Math.floor((lng * eastward) / side) + east}`;
  }

  const cells = new Map<string, Set<Item>>();
  for (const item of items) {
    const key = keyOf(item.pin);
    cells.set(key, (cells.get(key) ?? new Set<Item>()).add(item));
  }
  const steps = [-1, 0, 1];
  return {
    near: (place) =>
      steps
        .flatMap((north) =>
          steps.flatMap((east) => [...(cells.get(keyOf(place, north, east)) ?? [])]),
        )
        .filter(({ pin }) => metresBetween(pin, place) <= reach),
    remove: (item) => cells.get(keyOf(item.pin))?.delete(item),
  };
}
