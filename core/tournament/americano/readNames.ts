import { playersIn } from '../lists/readEntry';
import { readEntrants } from '../lists/readEntrants';

export interface ListedName {
  name: string;
  /** Why it may not be a player: a title, a reserve, a repeat. */
  doubt?: string;
}

/** Players' names as they are typed, or pasted from a chat or a sheet. A pair is two players. */
export function readNames(text: string): { names: ListedName[]; problems: string[] } {
  // A pasted sheet has tabs. Anywhere else, a comma parts people and not columns.
  const lines = text.includes('\t') ? text : text.replace(/[,;]\s*/g, '\n');
  const { entrants, problems } = readEntrants(lines);
  return {
    names: entrants.flatMap((entrant, at) => {
      const doubt = problems.find((problem) => problem.entrant === at)?.message;
      return playersIn(entrant.name).map((name) => ({ name, doubt }));
    }),
    problems: problems.filter(({ entrant }) => entrant === undefined).map(({ message }) => message),
  };
}
