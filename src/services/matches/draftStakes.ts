/** Who will confirm a match that is being logged, and whether it will count. */
import type { Person } from '@core/api/fields';
import { confirmerIds, hasGuest, whyUnranked, type LineUp } from '@core/matches';
import { compact } from 'es-toolkit/array';
import { toLineUpPlayer, playersOf, type MatchDraft } from './matchDraft';

const ME = 'me';

export const idsOf = (players: (Person | null)[]): string[] =>
  compact(players.map((player) => player?.id));

function lineUpOf(draft: MatchDraft): LineUp {
  const { partners, opponents } = playersOf(draft);
  return {
    a: [{ userId: ME }, ...compact(partners).map(toLineUpPlayer)],
    b: compact(opponents).map(toLineUpPlayer),
  };
}

export function confirmersOf(draft: MatchDraft): Person[] {
  const ids = confirmerIds({ lineUp: lineUpOf(draft), reporterId: ME });
  const { partners, opponents } = playersOf(draft);
  return compact([...opponents, ...partners]).filter(({ id }) => id && ids.includes(id));
}

export function whyDraftIsUnranked(draft: MatchDraft): string | null {
  const { score, isFriendly } = draft;
  return whyUnranked({ ...score, isFriendly, hasGuest: hasGuest(lineUpOf(draft)) });
}
