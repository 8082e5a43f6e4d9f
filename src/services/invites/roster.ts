/** The people of one date of a game, sorted by what they answered. */
import type { Person } from '@core/api/fields';
import type { GameGuest, Invite } from '@core/api/invites';
import { stillIn, type Answer } from '@core/invites';
import { sortBy } from 'es-toolkit/array';
import type { OpenMatch, Participant } from './openMatch';

export type RosterEntry = Participant | (GameGuest & { photoId: null });

/** Only a host is told of any. */
export const countRequests = ({ others }: Invite): number =>
  others.filter(({ answer }) => answer === 'requested').length;

export function rosterOf(
  game: OpenMatch,
  { id, name, photoId }: Person,
): Record<'placed' | 'queued' | 'asked' | 'out', RosterEntry[]> {
  const players = sortBy(
    game.me ? [{ ...game.me, id, name, photoId }, ...game.others] : game.others,
    [({ isHost }) => !isHost],
  );
  const whoAre = (wanted: Answer): Participant[] =>
    players.filter(({ answer }) => answer === wanted);
  return {
    placed: [
      ...stillIn(players),
      ...game.opening.guests.map((guest) => ({ ...guest, photoId: null })),
    ],
    queued: sortBy(whoAre('queued'), ['queueNo']),
    asked: whoAre('asked'),
    out: whoAre('declined'),
  };
}
