/** The matches of all an event's categories, by time. */
import { oncePerObject } from '@core/oncePerObject';
import { foldForSearch } from '@core/text';
import { isUnplayed, playersIn, type DrawView, type FixtureView } from '@core/tournament';
import { minuteOf } from '@core/tournament/order';
import { memoize, sortBy, uniqBy } from 'es-toolkit';
import type { ReadableEvent } from '../readText';

export interface ShownCategory {
  event: ReadableEvent;
  view: DrawView | null;
}

export interface ListedFixture extends FixtureView {
  key: string;
  categoryName: string;
  /** In minutes; Infinity without a time. */
  start: number;
}

const USUAL_MATCH_MINUTES = 90;

export const byCourtName = new Intl.Collator('en', { numeric: true }).compare;

export const listFixtures = oncePerObject((categories: ShownCategory[]): ListedFixture[] => {
  const listed = categories.flatMap(({ event, view }) =>
    (view?.fixtures ?? [])
      .filter(
        (fixture) =>
          !fixture.a.isBye && !fixture.b.isBye && !(event.isCutShort && isUnplayed(fixture)),
      )
      .map((fixture) => ({
        ...fixture,
        key: `${event.id}/${fixture.no}`,
        categoryName: categories.length > 1 ? event.categoryName : '',
        start: fixture.startsAt ? minuteOf(fixture.startsAt) : Infinity,
      })),
  );
  return sortBy(
    listed.sort((a, b) => byCourtName(a.court, b.court)),
    ['start'],
  );
});

/** What is on each court, and what follows it there. A match without a result may run to twice its length. */
export function nowAndNext(
  fixtures: ListedFixture[],
  time: Date,
  matchMinutes: number = USUAL_MATCH_MINUTES,
): Record<'now' | 'next', ListedFixture[]> {
  const minute = minuteOf(time);
  const timed = fixtures.filter((fixture) => fixture.startsAt && isUnplayed(fixture));
  const coming = timed.filter(({ start }) => start > minute);
  const soonest = coming.filter(({ court, start }) => court || start === coming[0].start);
  const isFollowed = ({ court, start }: ListedFixture): boolean =>
    fixtures.some(
      (other) =>
        other.court === court && other.start >= start + matchMinutes && other.start <= minute,
    );
  const begun = timed.filter(({ start }) => start <= minute && minute < start + 2 * matchMinutes);
  return {
    now: begun.filter((fixture) => !isFollowed(fixture)),
    next: uniqBy(soonest, ({ court, key }) => court || key),
  };
}

/** It looks only in the names that the page shows, so it gives away no hidden one. */
export function fixturesNaming(fixtures: ListedFixture[], typed: string): ListedFixture[] {
  const words = foldForSearch(typed).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  const hasWords = (name: string): boolean =>
    words.every((word) => foldForSearch(name).includes(word));
  function withSide(test: (name: string) => boolean): ListedFixture[] {
    const isWanted = memoize(test);
    return fixtures.filter(({ a, b }) => [a, b].some(({ id, name }) => id && isWanted(name)));
  }
  // "Rui Berg" isn't the pair of Rui Dias and Eva Berg, unless nobody has that name.
  const ofPerson = withSide((name) => playersIn(name).some(hasWords));
  return ofPerson.length > 0 ? ofPerson : withSide(hasWords);
}
