/** What entrants are called, for each kind of reader. The public is no viewer. */
import { type Person } from '@core/api/fields';
import { formerUser } from '@core/api/texts';
import type { Entry } from '@core/api/tournamentShapes';
import { dottedInitials, shortName } from '@core/text';
import { pairName, withoutContacts } from '@core/tournament';
import type { Viewer } from '../accounts/viewer';
import { nameOnly, toPerson } from '../visibility/people';
import { isGuardianOf, organises } from './access';
import type { StoredEntry, StoredEvent, StoredPlayer } from './stored';

function asAdult(viewer: Viewer | null, { name, account }: StoredPlayer): Person {
  // A name that 1.0.0 stored may hold a phone number.
  if (!account) return nameOnly(viewer ? name : withoutContacts(name).trim());
  if (viewer) return toPerson(viewer, account);
  const person = toPerson({ id: '', pool: 'adult' }, account);
  return person.id && account.isHidden ? { ...person, name: shortName(person.name) } : person;
}

function peopleOf(viewer: Viewer | null, event: StoredEvent, entry: StoredEntry): Person[] {
  if (event.pool === 'adult') return entry.players.map((player) => asAdult(viewer, player));
  const knowsNames =
    viewer &&
    (viewer.pool === 'youth' ||
      organises(viewer, event) ||
      entry.players.some((player) => isGuardianOf(viewer, player)));
  return entry.players.map(({ name, account }) => {
    if (account?.standing === 'deleted') return nameOnly(formerUser());
    if (viewer && account && (viewer.pool === 'youth' || viewer.id === account.id)) {
      return toPerson(viewer, account);
    }
    return nameOnly(knowsNames ? name : dottedInitials(name));
  });
}

export function nameEntry(
  viewer: Viewer | null,
  event: StoredEvent,
  entry: StoredEntry,
): Pick<Entry, 'id' | 'name' | 'players'> {
  const people = peopleOf(viewer, event, entry);
  // Field by field: spreading is slow enough to show in a full event.
  return {
    id: entry.id,
    name: pairName(people.map(({ name }) => name)),
    players: people.map(({ id, name, photoId }, position) => ({
      id,
      name,
      photoId,
      isGuest: !entry.players[position].account,
    })),
  };
}
