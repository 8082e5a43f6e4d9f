import { metresBetween } from '@core/courts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clearOfControls, labelLines, layOutPins } from './pinLayout';
import { dragged, framing, isInView, metresPerPoint, placeAt, project, spotOf } from './viewport';

const size = { width: 358, height: 500 };
const lisbon = { centre: { lat: 38.72, lng: -9.14 }, zoom: 12 };
const around = (middle: number) =>
  fc.integer({ min: -3000, max: 3000 }).map((step) => middle + step / 1e4);
const place = fc.record({ lat: around(38.72), lng: around(-9.14) });
const places = fc.array(place, { minLength: 1, maxLength: 60 });

test('a tap lands on the place that is drawn there', () => {
  fc.assert(
    fc.property(place, (tapped) => {
      expect(metresBetween(placeAt(spotOf(tapped, lisbon, size), lisbon, size), tapped)).toBe(0);
    }),
    { seed: 1 },
  );
});

test('north is up, the ground follows the finger, and the scale is true', () => {
  const { centre } = dragged(lisbon, { x: 60, y: 80 });
  expect(centre.lat).toBeGreaterThan(lisbon.centre.lat);
  expect(centre.lng).toBeLessThan(lisbon.centre.lng);
  expect(metresBetween(centre, lisbon.centre) / metresPerPoint(lisbon)).toBeCloseTo(100, 0);
});

test('the first view holds every pin, with room for its name', () => {
  fc.assert(
    fc.property(places, (pins) => {
      const view = framing(pins, size, 13);
      return pins.every((pin) => isInView(spotOf(pin, view, size), size, { x: 40, y: 80 }));
    }),
    { seed: 1 },
  );
});

test('every court is in one mark, and marks are a thumb apart', () => {
  fc.assert(
    fc.property(places, fc.integer({ min: 7, max: 14 }), (pins, zoom) => {
      const courts = pins.map((pin, index) => ({ id: String(index), name: 'Some Court', pin }));
      const { groups } = layOutPins(courts, [], zoom);
      expect(groups.flatMap((group) => group.courts).sort((a, b) => +a.id - +b.id)).toEqual(courts);
      const spots = groups.map((group) => project(group.courts[0].pin, zoom));
      return spots.every((a) =>
        spots.every((b) => a === b || Math.hypot(a.x - b.x, a.y - b.y) >= 44),
      );
    }),
    { seed: 1 },
  );
});

test('a name moves above its pin to clear another, and a town gives way to both', () => {
  const below = dragged(lisbon, { x: 0, y: -50 }).centre;
  const courts = [lisbon.centre, below].map((pin, index) => ({
    id: String(index),
    name: 'Graça Public Court',
    pin,
  }));
  const { groups, towns } = layOutPins(courts, [{ id: 1, name: 'Lisbon', ...below }], lisbon.zoom);
  expect(groups.map(({ labelSide }) => labelSide)).toEqual(['above', 'below']);
  expect(towns).toEqual([]);
  expect(labelLines(courts[0].name)).toEqual(['Graça Public', 'Court']);
});

test('a name too long for its label is cut only at its end', () => {
  expect(labelLines('Complexo de Ténis do Estádio Nacional')).toEqual([
    'Complexo de',
    'Ténis do Estádio Nacional',
  ]);
});

test('no name lies under the scale or the buttons', () => {
  const at = (x: number, y: number) => placeAt({ x, y }, lisbon, size);
  const towns = [at(60, 35), at(300, 40), at(60, 200)].map((town, id) => ({
    id,
    name: 'Belas',
    ...town,
  }));
  const townsShown = (hasButtons: boolean) =>
    clearOfControls({ groups: [], towns }, lisbon, size, hasButtons).towns.map(({ id }) => id);
  expect([townsShown(true), townsShown(false)]).toEqual([[2], [1, 2]]);

  const courts = [at(60, 10), at(60, 200)].map((pin, id) => ({ id: `${id}`, name: 'Jamor', pin }));
  const { groups } = clearOfControls(layOutPins(courts, [], lisbon.zoom), lisbon, size, true);
  expect(groups.map(({ labelSide }) => labelSide)).toEqual([null, 'below']);
});

test('a mark counts the courts that its pins stand for, and then has no name', () => {
  const crowd = { id: '1', name: 'Graça Public Court', pin: lisbon.centre, others: 6 };
  const marksOf = (courts) => layOutPins(courts, [], lisbon.zoom).groups;
  expect(marksOf([crowd])).toMatchObject([{ count: 7, labelSide: null }]);
  expect(marksOf([crowd, { ...crowd, id: '2', others: 0 }])).toMatchObject([{ count: 8 }]);
});
