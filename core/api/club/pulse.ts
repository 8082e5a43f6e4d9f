import { z } from 'zod';
import { endpoint } from '../endpoint';
import { courtRef, day, sport } from '../fields';

const matches = z.int();

const pulse = z.object({
  /** Seven, ending today. */
  days: z.array(z.object({ day, matches })),
  matchesTheWeekBefore: matches,
  players: z.int(),
  openMatches: matches,
  sports: z.array(z.object({ sport, matches })),
  courts: z.array(courtRef.extend({ matches })),
});
export type Pulse = z.infer<typeof pulse>;

export const pulseApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/club/pulse',
    summary: 'My city’s last seven days of confirmed adult matches, in totals',
    access: 'member',
    topics: ['matches'],
    reply: pulse,
  }),
};
