/** A draw in words, as the app, the public page and the sheet of results all show it. */
import { groupBy, sortBy } from 'es-toolkit/array';
import { listAny, t } from '../language';
import { scoreSeenBy, SIDES, writeScore, type Score, type Side } from '../scoring';
import type { Day } from '../time';
import type { Draw, PlannedFixture, Source } from './draw';
import { isUnplayed, type FixtureState } from './DrawReader';
import { addsRounds } from './formats';
import { fixtureName, nameOfGroup, roundName, sourceName } from './names';
import { settleDraw } from './settleDraw';
import { viewTables, type GroupView } from './viewTables';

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
  /** Empty outside a group. */
  groupName: string;
  state: FixtureState;
  score: Score | null;
  /** The score from the winner's side, or what took its place; empty until then. */
  resultText: string;
  /** The day that it was given or, in a league, its round's. */
  day: Day | null;
  /** It can be played on any day up to that one. */
  isDeadline: boolean;
}

export interface RoundView extends Pick<FixtureView, 'name' | 'stage' | 'round' | 'day'> {
  fixtures: FixtureView[];
}

export interface DrawView {
  /** By fixture number. */
  fixtures: FixtureView[];
  rounds: RoundView[];
  /** Of the current round, in a format that adds rounds. */
  groups: GroupView[];
  pastRounds: { name: string; groups: GroupView[] }[];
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

function resultTextOf(state: FixtureState, score: Score | null): string {
  if (score?.ending === 'walkover') return t('Walkover');
  if (score) return writeScore(scoreSeenBy(score.winner, score));
  if (state === 'entered') return t('Neither turned up');
  if (state === 'lapsed') return t('match::Not played');
  return state === 'bye' ? t('Bye') : '';
}

export function viewDraw(draw: ScheduledDraw, nameOf: (id: string) => string): DrawView {
  const { outcomes, tables } = settleDraw(draw);
  const bookings = new Map(draw.bookings.map((booking) => [booking.no, booking]));
  const groupNames = draw.groups.map((_, group) => nameOfGroup(draw, group));
  const hasDeadlines = addsRounds(draw.rules);

  function placeholderName(source: Source): string {
    const unbeaten = source.kind === 'first-loser' && outcomes[source.fixture].winner;
    if (unbeaten) return t('{name}, if beaten', { name: nameOf(unbeaten) });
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
      const isBye = id === null;
      if (id) return { id, name: nameOf(id), hasWon: id === winner, isBye };
      return { id: null, name: isBye ? t('Bye') : placeholderName(source), hasWon: false, isBye };
    });
    const [name, resultText] = [fixtureName(draw, no), resultTextOf(state, score)];
    const booking = bookings.get(no) ?? UNBOOKED;
    const day = booking.plannedOn ?? draw.roundDays[round] ?? null;
    const isDeadline = hasDeadlines && !booking.plannedOn;
    const groupName = group === null ? '' : groupNames[group];
    return {
      ...booking,
      no,
      name,
      stage,
      group,
      groupName,
      round,
      state,
      score,
      resultText,
      day,
      isDeadline,
      a,
      b,
    };
  });

  const rounds = Object.values(groupBy(fixtures, ({ stage, round }) => `${stage} ${round}`)).map(
    (own): RoundView => {
      const [{ no, stage, round }] = own;
      const day = draw.roundDays[round] ?? null;
      return { name: roundName(draw, draw.fixtures[no]), stage, round, day, fixtures: own };
    },
  );

  const byRound = viewTables(draw, tables, nameOf);
  const pastRounds = byRound
    .slice(0, -1)
    .map((groups, round) => ({ name: rounds[round].name, groups }));
  return { fixtures, rounds, groups: byRound[pastRounds.length], pastRounds };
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
