/** Who will confirm a match that is being logged, and whether it will count. */
import type { Person } from '@core/api/fields';
import { whyUnranked } from '@core/matches';
import { compact } from 'es-toolkit/array';
import { seatsOf, type MatchDraft } from './matchDraft';

const withAccounts = (seats: (Person | null)[]): Person[] => compact(seats).filter(({ id }) => id);

export const idsOf = (seats: (Person | null)[]): string[] => compact(seats.map((seat) => seat?.id));

export function confirmersOf(draft: MatchDraft): Person[] {
  const { partners, opponents } = seatsOf(draft);
  return withAccounts(idsOf(opponents).length > 0 ? opponents : partners);
}

export function whyDraftIsUnranked(draft: MatchDraft): string | null {
  const { partners, opponents } = seatsOf(draft);
  const hasGuest = [...partners, ...opponents].some((seat) => seat?.id === null);
  return whyUnranked({ ...draft.score, isFriendly: draft.isFriendly, hasGuest });
}
