/** A league grouped by strength. In each round, everyone meets the others of their box. */
import { t } from '../../language';
import { hasLostPlace } from '../DrawReader';
import { groupFixtures } from '../planning/groupFixtures';
import { promoteAndRelegate } from '../planning/promoteAndRelegate';
import { splitIntoBoxes } from '../planning/splitIntoBoxes';
import { groupsByRound } from '../draw';
import type { FormatStrategy } from './strategy';

export const boxes: FormatStrategy = {
  name: () => t('Box league'),
  settings: () => ({
    groupSize: t('Box size'),
    promoted: t('Up and down from each'),
    daysPerRound: t('Days in a round'),
  }),
  usual: { groupSize: 5, daysPerRound: 30 },
  describe: ({ groupSize, promoted, daysPerRound }) => [
    t('Boxes of up to {size}', { size: groupSize }),
    t('{count} up and {count} down', { count: promoted }),
    t('Rounds of {count, plural, one {# day} other {# days}}', { count: daysPerRound }),
  ],
  isLeague: true,
  plan(entrants, { groupSize }) {
    const groups = splitIntoBoxes(entrants, groupSize);
    const fixtures = groupFixtures(groups, false).map((fixture) => ({ ...fixture, round: 0 }));
    return { groups, fixtures: fixtures.sort((a, b) => Number(a.group) - Number(b.group)) };
  },
  groupName: (box) => t('Box {number}', { number: box + 1 }),
  roundDay: (round, { daysPerRound }) => (round + 1) * daysPerRound - 1,
  reseed: (tables, playing, { promoted }) => promoteAndRelegate(tables, playing, promoted),
  rank(draw, { outcomes, tables }) {
    const leaders = groupsByRound(draw).flatMap(([topBox], round) => {
      const [{ id, won }] = tables[topBox];
      const wasPlayed = outcomes.some(
        ({ score }, no) =>
          draw.fixtures[no].group === topBox && score && score.ending !== 'walkover',
      );
      return wasPlayed && won > 0 && !hasLostPlace(draw, id, round) ? id : [];
    });
    return { leaders: leaders.slice(-1), isDecided: false };
  },
};
