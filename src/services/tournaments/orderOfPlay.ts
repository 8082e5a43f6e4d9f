/** An order of play's matches as its grid shows them, and what its form starts from. */
import type { OrderForm, OrderOfPlay } from '@core/api/orderOfPlay';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { foldForSearch } from '@core/text';
import { dayIn, daysAfter, type Day } from '@core/time';
import { formatOf, isUnplayed, type FixtureView } from '@core/tournament';
import { courtIndexIn, fixtureKey, minuteOf, type Slot } from '@core/tournament/order';
import { sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { drawViewOf } from './drawView';

export interface ShownOrder extends OrderOfPlay {
  categories: Tournament[];
}

export interface BookedMatch extends Slot {
  key: string;
  category: Tournament;
  fixture: FixtureView;
  day: Day;
}

// Working in a time zone is slow, and an event has few different starts.
const daysOfStartsIn = memoize((timeZone: string) =>
  memoize((startsAt: string) => dayIn(timeZone, startsAt)),
);

/** By time. A match that was settled before its time no longer holds its slot. */
export function bookedMatches({ categories, settings }: ShownOrder): BookedMatch[] {
  const now = minuteOf(new Date());
  const matches = categories.flatMap((category) =>
    drawViewOf(category).fixtures.flatMap((fixture): BookedMatch | [] => {
      const { startsAt, a, b, no, court, score } = fixture;
      if (!startsAt || a.isBye || b.isBye) return [];
      const start = minuteOf(startsAt);
      const holdsSlot = isUnplayed(fixture)
        ? !category.isCutShort
        : score?.sets.length && start <= now;
      if (!holdsSlot) return [];
      const slot = { start, court: courtIndexIn(settings?.courts ?? [], court) };
      const day = daysOfStartsIn(categories[0].timeZone)(startsAt);
      return { ...slot, key: fixtureKey(category.id, no), category, fixture, day };
    }),
  );
  return sortBy(matches, ['start', 'court']);
}

function peopleIn({ entries }: Tournament, { a, b }: FixtureView): string[] {
  return entries
    .filter(({ id }) => id === a.id || id === b.id)
    .flatMap(({ players }) => players.map(({ id, name }) => id ?? foldForSearch(name)));
}

const UNPLANNED = { matchMinutes: 30, restMinutes: 0 };

/** A match of any category that would need this one's court or players at this start. */
export function findClashInEvent(
  order: ShownOrder,
  category: Tournament,
  fixture: FixtureView,
  start: Date,
): FixtureView | undefined {
  const { matchMinutes, restMinutes } = order.settings ?? UNPLANNED;
  const courts = order.settings?.courts ?? [];
  const courtOf = ({ court }: FixtureView): string =>
    foldForSearch(courts[courtIndexIn(courts, court)] ?? court);
  const people = peopleIn(category, fixture);
  return bookedMatches(order).find((other) => {
    const apart = Math.abs(other.start - minuteOf(start));
    if (other.key === fixtureKey(category.id, fixture.no) || apart >= matchMinutes + restMinutes)
      return false;
    const sharesCourt =
      apart < matchMinutes &&
      courtOf(fixture) !== '' &&
      courtOf(fixture) === courtOf(other.fixture);
    return (
      sharesCourt ||
      peopleIn(other.category, other.fixture).some((person) => people.includes(person))
    );
  })?.fixture;
}

export const versus = ({ a, b }: FixtureView): string => t('{a} v {b}', { a: a.name, b: b.name });

export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('{minutes} min', { minutes });
  return minutes === 0
    ? t('{hours} h', { hours })
    : t('{hours} h {minutes} min', { hours, minutes });
}

/** These courts, with the last dropped or numbered ones added. */
export function withCourtCount(courts: string[], count: number): string[] {
  const unused = range(courts.length + 1, courts.length + count + 1)
    .map((number) => t('Court {number}', { number }))
    .filter((name) => !courts.includes(name));
  return [...courts, ...unused].slice(0, count);
}

export function withAnotherDay(days: OrderForm['days']): OrderForm['days'] {
  const last = days[days.length - 1];
  return [...days, { ...last, day: last.day && daysAfter(last.day, 1) }];
}

export const leaguesOf = ({ categories }: ShownOrder): Tournament[] =>
  categories.filter((category) => formatOf(category).isLeague);

const USUAL = { courts: 4, days: 3, from: '09:00', to: '21:00', lastMinute: '23:59' };

export function orderFormOf(order: ShownOrder): OrderForm {
  const { settings, version, categories } = order;
  if (settings) return { ...settings, version };
  const [{ startDay, endDay, startTime, endTime, timeZone }] = categories;
  const today = dayIn(timeZone, new Date());
  const from = startTime || USUAL.from;
  const to = [endTime, USUAL.to].find((time) => time > from) ?? USUAL.lastMinute;
  const leagues = leaguesOf(order);
  return {
    version,
    courts: withCourtCount([], USUAL.courts),
    days: range(USUAL.days)
      .map((later) => ({ day: daysAfter(today > startDay ? today : startDay, later), from, to }))
      .filter(({ day }, at) => at === 0 || day <= endDay),
    matchMinutes: 60,
    restMinutes: 30,
    leagueIds: leagues.length === categories.length ? leagues.map(({ id }) => id) : [],
  };
}
