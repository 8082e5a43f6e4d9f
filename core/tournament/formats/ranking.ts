/** The two ways to win an event. */
import { compact } from 'es-toolkit/array';
import { hasLostPlace, isUnplayed } from '../DrawReader';
import type { FormatStrategy } from './strategy';

export const rankByFinal: FormatStrategy['rank'] = ({ fixtures, withdrawn }, { outcomes }) => {
  const { winner, state } = outcomes[fixtures.findLastIndex(({ stage }) => stage === 'knockout')];
  const leaders = compact([winner]).filter((id) => state === 'entered' || !withdrawn.includes(id));
  return { leaders, isDecided: true };
};

export const rankByTables: FormatStrategy['rank'] = (draw, { outcomes, tables }) => ({
  leaders: tables.flatMap(([{ id, won }]) => (won > 0 && !hasLostPlace(draw, id) ? id : [])),
  isDecided: !outcomes.some(isUnplayed),
});
