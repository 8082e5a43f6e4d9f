import { compact, difference, uniq } from 'es-toolkit/array';
import type { Draw } from './draw';
import type { Outcome } from './DrawReader';
import { settleDraw } from './settleDraw';

/** The entrants to whom each happened. They weren't on court for it, so they can't know. */
export type DrawNews = Record<
  'wonWalkover' | 'lostWalkover' | 'mustPlay' | 'movedUp' | 'rearranged',
  string[]
>;

const isWalkover = ({ state, score }: Outcome): boolean =>
  score ? score.ending === 'walkover' : state === 'entered';

const sidesOf = ({ a, b }: Outcome): string[] => compact([a, b]);

/** What a change to a draw settled or unsettled without play. */
export function drawNews(before: Draw, after: Draw): DrawNews {
  const [old, fresh] = [before, after].map((draw) => settleDraw(draw).outcomes);
  const walkovers = fresh.filter(
    (now, no) => isWalkover(now) && !(isWalkover(old[no]) && old[no].winner === now.winner),
  );
  const reopened = fresh.filter(({ state }, no) => state === 'ready' && isWalkover(old[no]));
  const qualifiers = (outcomes: Outcome[]): string[] =>
    outcomes.filter((_, no) => after.fixtures[no].stage === 'knockout').flatMap(sidesOf);
  const isWithdrawal = after.withdrawn.length > before.withdrawn.length;
  const displaced = old.filter(
    ({ a, b }, no) => (a && a !== fresh[no].a) || (b && b !== fresh[no].b),
  );
  const stillIn = (ids: string[]): string[] =>
    difference(uniq(ids), [...before.withdrawn, ...after.withdrawn]);
  return {
    wonWalkover: stillIn(compact(walkovers.map(({ winner }) => winner))),
    lostWalkover: stillIn(
      walkovers.flatMap((one) => sidesOf(one).filter((id) => id !== one.winner)),
    ),
    mustPlay: stillIn(reopened.flatMap(sidesOf)),
    rearranged: stillIn(displaced.flatMap(sidesOf)),
    movedUp: isWithdrawal ? stillIn(difference(qualifiers(fresh), qualifiers(old))) : [],
  };
}
