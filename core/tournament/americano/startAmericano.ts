import type { Pairing } from '../rotation';
import { changeAmericano } from './changeAmericano';
import { planNextRound } from './progress';
import type { AmericanoPlay, AmericanoSettings, Participant } from './types';

/** With its first round, which is planned unless it is given. */
export function startAmericano<Player extends Participant>(
  { format, pointTotal, courts, roundCount }: AmericanoSettings,
  players: Player[],
  firstRound?: Pairing[],
): AmericanoPlay<Player> {
  const play: AmericanoPlay<Player> = {
    format,
    pointTotal,
    courts,
    roundCount,
    players,
    rounds: [],
    isCutShort: false,
  };
  const matches = firstRound ?? planNextRound(play);
  return changeAmericano(play, { kind: 'round', round: 0, matches });
}
