/** Who is on each side of the scoreboard, and which of them serves. */
import type { Person } from '@core/api/fields';
import { t } from '@core/language';
import { PLAYERS_PER_SIDE } from '@core/profile';
import { otherSide, serverOfPair, type Side } from '@core/scoring';
import { firstName } from '@core/text';
import { compact } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { Scoreboard } from '@/stores/scoreboard';
import { changeBoard, scoreOn } from './board';

type Player = Pick<Person, 'name'>;

function playersOn({ match }: Scoreboard): Record<Side, Player[]> {
  if (match.endsIn === 'fixture') return match.players;
  return mapValues({ a: [{ name: t('You') }, match.partner], b: match.opponents }, (players) =>
    compact(players.slice(0, PLAYERS_PER_SIDE[match.discipline])),
  );
}

/** A pair goes by first names, unless they share one. */
function namesOf(side: Player[]): string[] {
  const names = side.map(({ name }) => name);
  return new Set(names.map(firstName)).size > 1 ? names.map(firstName) : names;
}

export function namesOn(board: Scoreboard): Record<Side, string> {
  const unnamed = board.match.discipline === 'doubles' ? t('Opponents') : t('Opponent');
  return mapValues(playersOn(board), (side) => namesOf(side).join(' & ') || unnamed);
}

/** The server and then their partner. Null unless the serving side is two known players. */
export function servingPair(board: Scoreboard): string[] | null {
  const score = scoreOn(board);
  const names = namesOf(playersOn(board)[score.server]);
  if (names.length < 2) return null;
  const swaps = board.serverSwaps.filter(
    ({ side, set }) => side === score.server && set <= score.sets.length,
  );
  return (serverOfPair(score) + swaps.length) % 2 === 1 ? names : names.reverse();
}

export function giveServeToPartner(): void {
  changeBoard((board) => {
    const { server, sets } = scoreOn(board);
    return { serverSwaps: [...board.serverSwaps, { side: server, set: sets.length }] };
  });
}

export function giveServeToOtherSide(): void {
  changeBoard(({ firstServer }) => ({ firstServer: firstServer && otherSide(firstServer) }));
}
