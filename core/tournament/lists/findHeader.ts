import { maxBy, uniqBy } from 'es-toolkit/array';
import { foldForSearch } from '../../text';

export interface Line {
  /** From 1. */
  line: number;
  cells: string[];
}

/** A line of headings, and the columns under each kind. */
export type Header = Line & Record<'names' | 'surnames' | 'seeds', number[]>;

const PERSON =
  /^((full|first|given|player|partner) ?)?(names?|players?|entrants?|participants?|partner|nome|nombre|prenom|vorname|jogador|jugador)$/;
const HALF_OF_PAIR = /^(name|player|nome|jogador|jugador) ?[12ab]( name)?$/;
const PAIR = /^(pairs?|teams?|dupla)( name)?$/;
const SURNAME = /^((last|family) ?name|surname|apelido|sobrenome|apellidos?|nachname)$/;
const SEED = /^(seeds?|seeding|seed (no|number)|cabe[cz]a de serie)$/;

function asHeader(line: Line): Header {
  const folded = line.cells.map(foldForSearch);
  const under = (heading: RegExp): number[] =>
    folded.flatMap((cell, column) => (heading.test(cell) ? [column] : []));
  const [seeds, halves] = [under(SEED), under(HALF_OF_PAIR)];
  const besideSeed = under(/\p{L}/u).filter((column) => seeds.length > 0 && column !== seeds[0]);
  // Alone, "Player 1" is an entrant. Beside a name, "Team" is their club.
  const readings = [
    halves.length === 2 ? halves : [],
    under(PERSON),
    under(PAIR),
    besideSeed.slice(0, 1),
  ];
  const names = readings.find(({ length }) => length > 0) ?? [];
  return { ...line, names, surnames: under(SURNAME), seeds };
}

const LINES_ABOVE_AT_MOST = 10;

/** The line with the most headings; of equals the last, since a title such as "Entrants" comes first. */
export function findHeader(lines: Line[]): Header | undefined {
  const candidates = lines
    .slice(0, LINES_ABOVE_AT_MOST + 1)
    .map(asHeader)
    .filter(({ names }) => names.length > 0);
  return maxBy(
    uniqBy(candidates, ({ cells }) => String(cells)).reverse(),
    ({ names, surnames, seeds }) => names.length + surnames.length + seeds.length,
  );
}
