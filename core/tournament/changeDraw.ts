/** Every change to a running draw. None may alter who played a match that has a result. */
import { t, translatedTable } from '../language';
import type { Score } from '../scoring';
import type { Draw, Result } from './draw';
import { DrawReader } from './DrawReader';
import { fixtureName } from './names';

export type DrawChange = { ok: true; draw: Draw } | { ok: false; reason: string };

/** Puts entrants' names into a refusal. */
type NameOf = (id: string) => string;

const NOT_ENTERABLE = translatedTable(() => ({
  waiting: t('This match doesn’t have both of its sides yet.'),
  bye: t('A bye has no result.'),
  conceded: t('A withdrawal settled this match. Put the entrant back first.'),
}));

function checkPlayedMatches(draw: Draw, nameOf: NameOf = String): DrawChange {
  const reader = new DrawReader(draw);
  const no = draw.results.findIndex((result, at) => {
    const { a, b } = draw.fixtures[at];
    return result && (result.a !== reader.occupant(a) || result.b !== reader.occupant(b));
  });
  const conflict = draw.results[no];
  if (!conflict) return { ok: true, draw };
  const reason = t('{match} ({a} v {b}) depends on this and was played. Undo its result first.', {
    match: fixtureName(draw, no),
    a: nameOf(conflict.a),
    b: nameOf(conflict.b),
  });
  return { ok: false, reason };
}

function withResult(draw: Draw, no: number, result: Result | null): Draw {
  const results = [...draw.results];
  results[no] = result;
  return { ...draw, results };
}

/** Enters or corrects a result. A null score means that neither side turned up. */
export function recordResult(
  draw: Draw,
  no: number,
  score: Score | null,
  nameOf?: NameOf,
): DrawChange {
  const { state, a, b } = new DrawReader(draw).outcome(no);
  if (state === 'waiting' || state === 'bye' || state === 'conceded')
    return { ok: false, reason: NOT_ENTERABLE[state] };
  const changed = withResult(draw, no, { a, b, score } as Result);
  // Nothing that waits on an unplayed match can have been played.
  return state === 'ready' ? { ok: true, draw: changed } : checkPlayedMatches(changed, nameOf);
}

export function undoResult(draw: Draw, no: number, nameOf?: NameOf): DrawChange {
  return checkPlayedMatches(withResult(draw, no, null), nameOf);
}

/**
 * The entrant's remaining fixtures become walkovers, and the next in their group moves up.
 * Where that would change who played a knockout match, they keep their place and concede it.
 */
export function withdrawEntrant(draw: Draw, id: string, nameOf?: NameOf): DrawChange {
  const without = { ...draw, withdrawn: [...new Set([...draw.withdrawn, id])] };
  const losingPlace = checkPlayedMatches(without, nameOf);
  if (losingPlace.ok) return losingPlace;
  return checkPlayedMatches({ ...without, keptPlace: [...(draw.keptPlace ?? []), id] }, nameOf);
}

export function reinstateEntrant(draw: Draw, id: string, nameOf?: NameOf): DrawChange {
  const isOther = (other: string): boolean => other !== id;
  const [withdrawn, keptPlace] = [draw.withdrawn.filter(isOther), draw.keptPlace?.filter(isOther)];
  return checkPlayedMatches({ ...draw, withdrawn, keptPlace }, nameOf);
}
