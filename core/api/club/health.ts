import { z } from 'zod';
import { HEALTH_HISTORY_DAYS, MOST_IN_A_DAY } from '../../health';
import { listAll, tError } from '../../language';
import { endpoint } from '../endpoint';
import { day, done, id, idParams, instant, pageOf, pageQuery, requiredText } from '../fields';
import { matchSummary } from '../matchShapes';
import { appText, derivedText, ownText } from '../texts';

const steps = z.int().min(0).max(MOST_IN_A_DAY.steps);
const minutes = z.int().min(0).max(MOST_IN_A_DAY.minutes);

const workout = z.object({ startsAt: instant, minutes, steps, isRacketSport: z.boolean() });

const healthDay = z.object({
  day,
  steps,
  sleepMinutes: minutes,
  workouts: z.array(workout).max(MOST_IN_A_DAY.workouts),
});

export function nameOpponents({ against }: { against: { name: string }[] }): string {
  return listAll(against.map(({ name }) => name));
}

const linkedMatch = z.object({
  id,
  against: matchSummary.shape.opponents,
  opponents: derivedText(nameOpponents),
  /** Null when time ran out. */
  hasWon: z.boolean().nullable(),
  /** Of the city where it was played. */
  timeZone: appText,
  /** The place, among the day's workouts, of the one that was this match. */
  workoutIndex: z.int().nullable(),
});

const linkedDay = healthDay.extend({ matches: z.array(linkedMatch) });
export type LinkedDay = z.infer<typeof linkedDay>;

const healthLink = z.object({ consentId: id, storeName: ownText, syncedAt: instant.nullable() });
export type HealthLink = z.infer<typeof healthLink>;

export const healthApi = {
  days: endpoint({
    method: 'GET',
    path: '/api/club/health',
    summary: 'My daily totals with the matches of each day, latest first',
    access: 'member',
    topics: ['health', 'matches'],
    query: pageQuery,
    reply: pageOf(linkedDay).extend({ link: healthLink.nullable() }),
  }),
  connect: endpoint({
    method: 'PUT',
    path: '/api/club/health/link',
    summary: 'Consent to the keeping of my daily totals',
    access: 'member',
    topics: ['health'],
    body: z.object({ storeName: requiredText(40, tError('Name the health store.')) }),
    reply: healthLink,
  }),
  sync: endpoint({
    method: 'PUT',
    path: '/api/club/health/days',
    summary: 'Replace the totals of these days; an empty reading replaces nothing',
    access: 'member',
    topics: ['health'],
    body: z.object({ consentId: id, days: z.array(healthDay).max(HEALTH_HISTORY_DAYS) }),
    reply: done,
  }),
  ofMatch: endpoint({
    method: 'GET',
    path: '/api/club/health/matches/:id',
    summary: 'My totals for the day of one of my matches',
    access: 'member',
    topics: ['health', 'matches'],
    params: idParams,
    reply: z.object({ day: linkedDay.nullable() }),
  }),
  disconnect: endpoint({
    method: 'DELETE',
    path: '/api/club/health/link',
    summary: 'Withdraw my consent and delete my totals, also after a membership has ended',
    access: 'adult',
    topics: ['health'],
    reply: done,
  }),
};
