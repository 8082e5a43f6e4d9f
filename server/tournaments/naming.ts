/** What entrants are called, for each kind of reader. The public is no viewer. */
import { FORMER_USER, type Person } from '@core/api/fields';
import { initials, shortName } from '@core/text';
import { pairName } from '@core/tournament';
import type { Viewer } from '../accounts/viewer';
import { nameOnly, toPerson } from '../visibility/people';
import { isGuardianOf, organises } from './access';
import type { StoredEntry, StoredEvent, StoredPlayer } from './stored';

const dottedInitials = (name: string): string => initials(name).replace(/./gu, '$&.');

function asAdult(viewer: Viewer | null, { name, account }: StoredPlayer): Person {
  if (!account) return nameOnly(name);
  if (viewer) return toPerson(viewer, account);
  const person = toPerson({ id: '', pool: 'adult' }, account);
  return nameOnly(person.id && account.isHidden ? shortName(person.name) : person.name);
}

export function peopleOf(viewer: Viewer | null, event: StoredEvent, entry: StoredEntry): Person[] {
  if (event.pool === 'adult') return entry.players.map((player) => asAdult(viewer, player));
  const knowsNames =
    viewer &&
    (viewer.pool === 'youth' ||
      organises(viewer, event) ||
      entry.players.some((player) => isGuardianOf(viewer, player)));
  return entry.players.map(({ name, account }) => {
    if (account?.standing === 'deleted') return nameOnly(FORMER_USER);
    if (viewer && account && (viewer.pool === 'youth' || viewer.id === account.id)) {
      return toPerson(viewer, account);
    }
    return nameOnly(knowsNames ? name : dottedInitials(name));
  });
}

/** A look-up by entry id. */
export function entryNames(viewer: Viewer | null, event: StoredEvent): (id: string) => string {
  const names = new Map(
    event.entries.map((entry) => [
      entry.id,
      pairName(peopleOf(viewer, event, entry).map(({ name }) => name)),
    ]),
  );
  return (id) => names.get(id) ?? FORMER_USER;
}
