/** A draw in words, as the app, the public page and the sheet of results all show it. */
import { groupBy, sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { currentLocale, listAny, t } from '../language';
import { scoreSeenBy, SIDES, writeScore, type Score, type Side } from '../scoring';
import type { Day } from '../time';
import type { Draw, PlannedFixture, Source } from './draw';
import { hasLostPlace, isUnplayed, type FixtureState } from './DrawReader';
import { shareWon, type TableRow, type TieBreak } from './groupTable';
import { fixtureName, groupName, roundName, sourceName } from './names';
import { settleDraw } from './settleDraw';

/** Where and when a fixture is played, and how often its result has changed. */
export interface Booking {
  version: number;
  court: string;
  startsAt: string | null;
  /** Its players chose this time. */
  isAgreed?: boolean;
  /** Its own day, while it has no time. */
  plannedOn: Day | null;
  /** Changes with its court, day or time. */
  bookingVersion: number;
  playedOn: Day | null;
  /** By an operator. Its result keeps its place in the draw, and earns nothing. */
  isStruckOut: boolean;
}

export interface ScheduledDraw extends Draw {
  bookings: (Booking & { no: number })[];
  roundDays: Day[];
}

export interface SideView {
  /** Null while the name only stands for someone. */
  id: string | null;
  name: string;
  hasWon: boolean;
  /** Nobody will ever fill it. */
  isBye: boolean;
}

export interface FixtureView
  extends Booking, Record<Side, SideView>, Pick<PlannedFixture, 'stage' | 'group' | 'round'> {
  no: number;
  name: string;
  state: FixtureState;
  score: Score | null;
  /** The score from the winner's side, or what took its place; empty until then. */
  resultText: string;
  /** The day that it was given or, in a league, its round's. */
  day: Day | null;
}

export interface RoundView extends Pick<FixtureView, 'name' | 'stage' | 'round' | 'day'> {
  fixtures: FixtureView[];
}

export interface RowView extends TableRow {
  name: string;
  qualifies: boolean;
  /** What broke their tie, or that they withdrew. */
  note: string;
}

export interface GroupView {
  name: string;
  rows: RowView[];
}

export interface DrawView {
  /** By fixture number. */
  fixtures: FixtureView[];
  rounds: RoundView[];
  groups: GroupView[];
}

const UNBOOKED: Booking = {
  version: 0,
  court: '',
  startsAt: null,
  plannedOn: null,
  bookingVersion: 0,
  playedOn: null,
  isStruckOut: false,
};

const percentFormat = memoize(
  (locale: string) => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 }),
);
const percent = (share: number): string => percentFormat(currentLocale()).format(share);

const TIE_NOTES: Record<TieBreak, (row: TableRow) => string> = {
  played: ({ played }) => t('By matches played: {count}', { count: played }),
  'head-to-head': () => t('By head to head'),
  sets: ({ sets }) => t('By sets won: {percent}', { percent: percent(shareWon(sets)) }),
  games: ({ games }) => t('By games won: {percent}', { percent: percent(shareWon(games)) }),
  seed: () => t('By seed'),
};

function tieNote(row: TableRow): string {
  return row.tieBreak && row.won + row.lost > 0 ? TIE_NOTES[row.tieBreak](row) : '';
}

function resultTextOf(state: FixtureState, score: Score | null): string {
  if (score?.ending === 'walkover') return t('Walkover');
  if (score) return writeScore(scoreSeenBy(score.winner, score));
  if (state === 'entered') return t('Neither turned up');
  return state === 'bye' ? t('Bye') : '';
}

export function viewDraw(draw: ScheduledDraw, nameOf: (id: string) => string): DrawView {
  const { outcomes, tables } = settleDraw(draw);
  const bookings = new Map(draw.bookings.map((booking) => [booking.no, booking]));
  const qualifyingPlaces = new Set<string>();

  function placeholderName(source: Source): string {
    const feeder = source.kind === 'winner' ? outcomes[source.fixture] : undefined;
    return feeder?.a && feeder.b
      ? listAny([nameOf(feeder.a), nameOf(feeder.b)])
      : sourceName(draw, source);
  }

  const fixtures = draw.fixtures.map((planned, no): FixtureView => {
    const { stage, group, round } = planned;
    const { state, score, winner } = outcomes[no];
    const [a, b] = SIDES.map((side): SideView => {
      const [id, source] = [outcomes[no][side], planned[side]];
      if (source.kind === 'place') qualifyingPlaces.add(`${source.group}:${source.place}`);
      const isBye = id === null;
      if (id) return { id, name: nameOf(id), hasWon: id === winner, isBye };
      return { id: null, name: isBye ? t('Bye') : placeholderName(source), hasWon: false, isBye };
    });
    const [name, resultText] = [fixtureName(draw, no), resultTextOf(state, score)];
    const booking = bookings.get(no) ?? UNBOOKED;
    const day = booking.plannedOn ?? draw.roundDays[round] ?? null;
    return { ...booking, no, name, stage, group, round, state, score, resultText, day, a, b };
  });

  const rounds = Object.values(groupBy(fixtures, ({ stage, round }) => `${stage} ${round}`)).map(
    (own): RoundView => {
      const [{ no, stage, round }] = own;
      const day = draw.roundDays[round] ?? null;
      return { name: roundName(draw, draw.fixtures[no]), stage, round, day, fixtures: own };
    },
  );

  const groups = tables.map((table, group) => ({
    name: tables.length > 1 || qualifyingPlaces.size > 0 ? groupName(group) : t('standings::Table'),
    rows: table.map((row, place) => ({
      ...row,
      name: nameOf(row.id),
      qualifies: qualifyingPlaces.has(`${group}:${place}`) && !hasLostPlace(draw, row.id),
      note: draw.withdrawn.includes(row.id) ? t('entry::Withdrew') : tieNote(row),
    })),
  }));
  return { fixtures, rounds, groups };
}

export function involves(fixture: FixtureView, entryIds: string[]): boolean {
  return entryIds.some((id) => id === fixture.a.id || id === fixture.b.id);
}

/** An entrant's first unplayed fixture. One with a time comes before those without. */
export function nextFixtureOf({ fixtures }: DrawView, entryId: string): FixtureView | undefined {
  const toPlay = fixtures.filter((fixture) => isUnplayed(fixture) && involves(fixture, [entryId]));
  const timed = toPlay.filter(({ startsAt }) => startsAt);
  return sortBy(timed, ['startsAt'])[0] ?? toPlay[0];
}

/** What a fixture's games don't say of how it ended. */
export function endingNote({ score, state, resultText, isStruckOut }: FixtureView): string {
  if (score && isStruckOut) return t('Struck out');
  if (state === 'bye' || score?.ending === 'completed') return '';
  return score?.ending === 'retired' ? t('Retired') : resultText;
}
