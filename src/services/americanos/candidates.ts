/** Who could play a new Americano: the people that the app knows of, and then the typed names. */
import type { Person } from '@core/api/fields';
import { firstName, foldForSearch, shortName } from '@core/text';
import type { ListedName } from '@core/tournament/americano';

export interface Candidate extends ListedName {
  /** Stays the same while other lines are edited. */
  key: string;
  userId: string | null;
}

const goesBy = ({ name }: Person, typed: string): boolean =>
  [name, firstName(name), shortName(name)].map(foldForSearch).includes(foldForSearch(typed));

/** A list from the group's chat names the known people too, and each of them counts once. */
export function listCandidates(known: Person[], typed: ListedName[]): Candidate[] {
  const unnamed = new Set(known);
  const guests = typed.filter(({ name }) => {
    const same = [...unnamed].find((person) => goesBy(person, name));
    return !(same && unnamed.delete(same));
  });
  const all = [
    ...known.map(({ id, name }) => ({ name, userId: id })),
    ...guests.map((guest) => ({ ...guest, userId: null })),
  ];
  return all.map((candidate, at) => {
    const namesakes = all.slice(0, at).filter(({ name }) => name === candidate.name);
    return { ...candidate, key: `${namesakes.length}:${candidate.name}` };
  });
}
