/** What travels to and from the tournament routes. */
import { z } from 'zod';
import { AGE_BANDS } from '../age';
import { money } from '../money';
import { FORMATS, STATUSES } from '../tournament';
import { day, discipline, id, level, sport } from './fields';

export const tournamentSummary = z.object({
  id,
  name: z.string(),
  status: z.enum(STATUSES),
  sport,
  discipline,
  ageBand: z.enum(AGE_BANDS),
  format: z.enum(FORMATS),
  startDay: day,
  endDay: day,
  venue: z.string(),
  fee: money.nullable(),
  isPartner: z.boolean(),
  /** Only members can see it yet. */
  isEarly: z.boolean(),
  minLevel: level,
  maxLevel: level,
  places: z.int(),
  entrantCount: z.int(),
});
export type TournamentSummary = z.infer<typeof tournamentSummary>;
