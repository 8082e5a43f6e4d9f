/** One fixture in words. */
import { listAny, t } from '../language';
import { scoreSeenBy, writeScore, type Score, type Side } from '../scoring';
import type { Day } from '../time';
import type { Draw, PlannedFixture, Source } from './draw';
import { DrawReader, type FixtureState, type Occupant } from './DrawReader';
import { addsRounds } from './formats';
import { fixtureName, nameOfGroup, sourceName } from './names';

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

export const UNBOOKED: Booking = {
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

/** Gives any of a draw's fixtures by its number. */
export function fixtureViewer(
  draw: ScheduledDraw,
  nameOf: (id: string) => string,
  reader: DrawReader = new DrawReader(draw),
): (no: number) => FixtureView {
  const bookings = new Map<number, Booking>();
  for (const booking of draw.bookings) bookings.set(booking.no, booking);
  const hasDeadlines = addsRounds(draw.rules);
  // Wording is the slow part, and a group's fixtures share theirs in each round.
  const groupNames: string[] = [];
  const namesInGroup = draw.groups.map((): string[] => []);

  function placeholderName(source: Source): string {
    if (!('fixture' in source)) return sourceName(draw, source);
    const { a, b, winner } = reader.outcome(source.fixture);
    if (source.kind === 'first-loser' && winner)
      return t('{name}, if beaten', { name: nameOf(winner) });
    return a && b ? listAny([nameOf(a), nameOf(b)]) : sourceName(draw, source);
  }

  function sideView(id: Occupant, source: Source, winner: Occupant): SideView {
    const isBye = id === null;
    if (id) return { id, name: nameOf(id), hasWon: id === winner, isBye };
    return { id: null, name: isBye ? t('Bye') : placeholderName(source), hasWon: false, isBye };
  }

  return (no) => {
    const planned = draw.fixtures[no];
    const { stage, group, round } = planned;
    const { state, score, winner, a, b } = reader.outcome(no);
    const booking = bookings.get(no) ?? UNBOOKED;
    // Field by field: spreading is slow enough to show in a full event.
    return {
      no,
      stage,
      group,
      round,
      state,
      score,
      name:
        group === null
          ? fixtureName(draw, no)
          : (namesInGroup[group][round] ??= fixtureName(draw, no)),
      groupName: group === null ? '' : (groupNames[group] ??= nameOfGroup(draw, group)),
      resultText: resultTextOf(state, score),
      day: booking.plannedOn ?? draw.roundDays[round] ?? null,
      isDeadline: hasDeadlines && !booking.plannedOn,
      a: sideView(a, planned.a, winner),
      b: sideView(b, planned.b, winner),
      version: booking.version,
      court: booking.court,
      startsAt: booking.startsAt,
      isAgreed: booking.isAgreed,
      plannedOn: booking.plannedOn,
      bookingVersion: booking.bookingVersion,
      playedOn: booking.playedOn,
      isStruckOut: booking.isStruckOut,
    };
  };
}

/** What a fixture's games don't say of how it ended. */
export function endingNote({ score, state, resultText, isStruckOut }: FixtureView): string {
  if (score && isStruckOut) return t('Struck out');
  if (state === 'bye' || score?.ending === 'completed') return '';
  return score?.ending === 'retired' ? t('Retired') : resultText;
}
