/** An organiser runs a box league and a knockout with a consolation draw, both of guests. */
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { daysAfter } from '@core/time';
import {
  currentRound,
  DrawReader,
  entrantsInRound,
  groupsByRound,
  settleDraw,
} from '@core/tournament';
import { isEqual } from 'es-toolkit';
import { expect } from 'vitest';
import { nextRoundInput } from '../../support/boxes';
import type { Action } from './actions';
import type { Invariants } from './invariants';
import type { World } from './world';

const RESULTS = [
  { score: '6-1 6-2' },
  { score: '3-6 4-6' },
  { score: '7-5 7-5' },
  { score: 'w/o', gaveUp: 'b' },
  'neither',
  null,
];

async function changeResults({ chance, organiser, send }: World, event: World['cup']) {
  const open = (await event.view()).fixtures.filter(({ a, b }) => a.id && b.id);
  for (const { no } of chance.shuffle(open.slice(-12)).slice(0, 3)) {
    const { params, body } = await event.resultInput(no, null);
    const result = chance.choice(RESULTS);
    await send(() => organiser.call(drawsApi.setResult, { params, body: { ...body, result } }));
  }
}

export const DRAW_ACTIONS: Record<string, Action> = {
  playBoxes: { weight: 2, run: (world) => changeResults(world, world.boxes) },

  playCup: { weight: 2, run: (world) => changeResults(world, world.cup) },

  redrawCup: {
    weight: 1,
    run({ chance, organiser, cup, send }, tables) {
      const body = { entryIds: chance.shuffle(tables.cup.draw.entrants) };
      return send(() => organiser.call(drawsApi.make, { params: cup.params, body }));
    },
  },

  joinBoxes: {
    weight: 1,
    run: ({ boxes, chance }) => boxes.addGuests([`Newcomer ${chance.int(1, 9999)}`]),
  },

  leaveBoxes: {
    weight: 1,
    run({ chance, organiser, send }, { boxes }) {
      const { id: entryId, state, isLeaving } = chance.choice(boxes.entries)!;
      const params = { id: boxes.id, entryId };
      const [route, body] =
        state === 'in' && chance.bool()
          ? [drawsApi.setLeaving, { isLeaving: !isLeaving }]
          : [entriesApi.setWithdrawn, { isWithdrawn: state === 'in' }];
      return send(() => organiser.call(route, { params, body }));
    },
  },

  changeRound: {
    weight: 2,
    async run({ chance, organiser, boxes, send, today }) {
      const { params, body } = await nextRoundInput(boxes);
      if (chance.float() < 0.3) {
        const current = { ...params, round: params.round - 1 };
        return send(() => organiser.call(drawsApi.undoRound, { params: current }));
      }
      const lastDay = daysAfter(today(), 10);
      return send(() =>
        organiser.call(drawsApi.startRound, { params, body: { ...body, lastDay } }),
      );
    },
  },
};

export const DRAW_INVARIANTS: Invariants = {
  'a result stays with those whom its draw sends there'(_, { after }) {
    for (const { draw } of [after.cup, after.boxes]) {
      const reader = new DrawReader(draw);
      draw.results.forEach((result, no) => {
        const { a, b } = draw.fixtures[no];
        if (result) expect(result).toMatchObject({ a: reader.occupant(a), b: reader.occupant(b) });
      });
    }
  },

  'a new round has all who stay and no leaver, in boxes at most one apart'(_, { before, after }) {
    const { draw, entries } = after.boxes;
    if (currentRound(draw) <= currentRound(before.boxes.draw)) return;
    const staying = (listed) =>
      listed.flatMap(({ id, state, isLeaving }) => (state === 'in' && !isLeaving ? id : [])).sort();
    const sizes = groupsByRound(draw)
      .at(-1)
      .map((group) => draw.groups[group].length);
    expect(currentRound(draw)).toBe(currentRound(before.boxes.draw) + 1);
    expect(entrantsInRound(draw).sort()).toEqual(staying(before.boxes.entries));
    expect(staying(entries)).toEqual(staying(before.boxes.entries));
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
  },

  'a closed round’s tables change only with its results'(_, step) {
    const [was, is] = [step.before.boxes.draw, step.after.boxes.draw];
    const closed = is.closedRounds?.at(-1)?.groupCount ?? 0;
    const resultsOf = ({ results, fixtures }) =>
      results.filter((_, no) => fixtures[no].group < closed);
    const tablesOf = (draw) => settleDraw(draw).tables.slice(0, closed);
    if (isEqual(resultsOf(was), resultsOf(is))) expect(tablesOf(is)).toEqual(tablesOf(was));
  },
};
