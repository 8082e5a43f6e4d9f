/** Who is on each side of the scoreboard, and which of them serves. */
import type { Person } from '@core/api/fields';
import { t } from '@core/language';
import { PLAYERS_PER_SIDE } from '@core/profile';
import { otherSide, serverOfPair, type Side } from '@core/scoring';
import { callNames } from '@core/text';
import { compact } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { Scoreboard } from '@/stores/scoreboard';
import { formatSide } from '../matches/words';
import { changeBoard, scoreOn } from './board';

function playersOn({ match }: Scoreboard): Record<Side, Person[]> {
  if (match.endsIn === 'fixture') return match.players;
  return mapValues(
    { a: [{ id: null, name: t('You'), photoId: null }, match.partner], b: match.opponents },
    (players) => compact(players.slice(0, PLAYERS_PER_SIDE[match.discipline])),
  );
}

export function namesOn(board: Scoreboard): Record<Side, string> {
  const unnamed = board.match.discipline === 'doubles' ? t('Opponents') : t('Opponent');
  const players = playersOn(board);
  return mapValues(players, (own, side) => formatSide(own, players[otherSide(side)]) || unnamed);
}

/** The server and then their partner. Null unless the serving side is two known players. */
export function servingPair(board: Scoreboard): string[] | null {
  const score = scoreOn(board);
  const players = playersOn(board);
  const names = callNames(players[score.server], players[otherSide(score.server)]);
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
