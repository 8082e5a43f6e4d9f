/** Which of our sports a row of someone else's file is for. */
import { SPORTS, type Sport } from '@core/profile';
import { foldForSearch } from '@core/text';
import type { SourceRow } from './sourceRow';

const OTHER_TENNIS =
  /\b(table|paddle|platform|soft|real|foot) tennis|\btenn?is (de )?(mesa|table)/g;
const BEACH_TENNIS = /\bbeach ?tennis|\btenn?is (de )?(praia|playa|plage)/g;

/** Each may say the sport, or something else. */
const KIND_FIELD = /type|tipo|activi|categor|modalidad|^facility$|^use$/;
const SPORT_FIELD = /^(sports?|de?sportos?|deportes?|esportes?|leisure)$/;

/** With this share of its rows naming a sport, a file is a list of that sport's courts. */
const NEARLY_ALL = 0.9;

function sportsNamedIn(text: string): Sport[] {
  const words = foldForSearch(text.replace(/[;,]/g, ' and ')).replace(OTHER_TENNIS, '');
  const offTheBeach = words.replace(BEACH_TENNIS, '');
  const isNamed: Record<Sport, boolean> = {
    tennis: /\btenn?is\b/.test(offTheBeach),
    padel: /\bpadel\b/.test(words),
    'beach-tennis': offTheBeach !== words,
  };
  return SPORTS.filter((sport) => isNamed[sport]);
}

/** For each row. `given` is for a file that has no field for the sport. */
export function sportsOfRows(rows: SourceRow[], fileName: string, given?: Sport): Sport[][] {
  const namedIn = (keys: string[]): Sport[][] =>
    rows.map(({ fields }) => sportsNamedIn(keys.map((key) => fields.get(key)).join()));
  const keys = [...new Set(rows.flatMap(({ fields }) => [...fields.keys()]))];
  const sportKeys = keys.filter(
    (key) => SPORT_FIELD.test(key) || (KIND_FIELD.test(key) && namedIn([key]).flat().length > 0),
  );
  if (sportKeys.length > 0) return namedIn(sportKeys);
  if (given) return rows.map(() => [given]);

  const named = namedIn(keys);
  const placed = named.filter((_, index) => rows[index].pin);
  const inTitle = sportsNamedIn(fileName);
  const ofFile = SPORTS.filter(
    (sport) =>
      inTitle.includes(sport) ||
      placed.filter((sports) => sports.includes(sport)).length > NEARLY_ALL * placed.length,
  );
  if (ofFile.length === 0 && named.flat().length === 0)
    throw new Error(`The file names none of our sports. Add --sport ${SPORTS.join('|')}.`);
  return named.map((sports) => (sports.length > 0 ? sports : ofFile));
}
