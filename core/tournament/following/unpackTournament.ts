import type { Tournament } from '../../api/tournamentShapes';
import { oncePerObject } from '../../oncePerObject';
import type { Result } from '../draw';
import { drawRulesOf } from '../formats';
import { UNBOOKED, type ScheduledDraw } from '../viewFixture';
import type { HeldTournament } from './heldTournament';
import { unpackPlan } from './packedPlan';
import { unpackResult, type PackedResult } from './packedResult';

const planOf = oncePerObject(unpackPlan);

const enteredOf = oncePerObject((packed: PackedResult, entrants: string[]) => {
  const { no, version, playedOn, result } = unpackResult(packed, entrants);
  return { result, booking: { ...UNBOOKED, no, version, playedOn } };
});

function drawOf(held: HeldTournament): ScheduledDraw | null {
  if (!held.plan) return null;
  const plan = planOf(held.plan);
  const results = plan.fixtures.map((): Result | null => null);
  const bookings = new Map<number, ScheduledDraw['bookings'][number]>();
  for (const packed of held.results) {
    const { result, booking } = enteredOf(packed, plan.entrants);
    results[booking.no] = result;
    bookings.set(booking.no, booking);
  }
  for (const booked of held.schedule.bookings)
    bookings.set(booked.no, { ...(bookings.get(booked.no) ?? UNBOOKED), ...booked });
  const rules = drawRulesOf(held.details);
  return { ...plan, ...held.schedule, rules, results, bookings: [...bookings.values()] };
}

/** The event as `GET /api/tournaments/:id` would give it. Only parts that are new are unpacked. */
export const unpackTournament: (held: HeldTournament) => Tournament = oncePerObject((held) => ({
  ...held.details,
  entries: held.entries,
  draw: drawOf(held),
}));
