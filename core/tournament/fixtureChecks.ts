import { t } from '../language';
import { foldForSearch } from '../text';
import { isUnplayed } from './DrawReader';
import { involves, type DrawView } from './viewDraw';
import type { FixtureView } from './viewFixture';

/** A fixture as a device saw it. A change names it, so that it can't overwrite one unseen. */
export interface SeenFixture {
  version: number;
  a: string;
  b: string;
}

export function asSeen({ version, a, b }: FixtureView): SeenFixture {
  return { version, a: a.id ?? '', b: b.id ?? '' };
}

/** What has happened to a fixture since it was seen, or null if nothing has. */
export function changeSince(seen: SeenFixture, fixture: FixtureView): string | null {
  const { a, b, version, score, resultText } = fixture;
  if (a.id !== seen.a || b.id !== seen.b)
    return t('This match is now {a} v {b}.', { a: a.name, b: b.name });
  if (version === seen.version) return null;
  if (!resultText) return t('Someone undid this result in the meantime.');
  return score
    ? t('Someone entered “{result}” for {winner} in the meantime.', {
        result: resultText,
        winner: fixture[score.winner].name,
      })
    : t('Someone entered “{result}” in the meantime.', { result: resultText });
}

/** Closer together than this, two matches can't share a court or an entrant. */
const SHORTEST_MATCH_MS = 30 * 60_000;

/** Another fixture that would need this one's court or players at this start. */
export function findClash(
  { fixtures }: DrawView,
  { no, a, b, court }: FixtureView,
  start: Date,
): FixtureView | undefined {
  const entryIds = [a, b].flatMap(({ id }) => id ?? []);
  const ownCourt = foldForSearch(court);
  return fixtures
    .filter((other) => other.no !== no && isUnplayed(other))
    .filter(
      ({ startsAt }) => startsAt && Math.abs(Date.parse(startsAt) - +start) < SHORTEST_MATCH_MS,
    )
    .find(
      (other) => involves(other, entryIds) || (ownCourt && foldForSearch(other.court) === ownCourt),
    );
}
