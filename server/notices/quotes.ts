/** Users' text in a notice is kept apart from its values, so that it passes the gate on reading. */
import { id, person, type Person } from '@core/api/fields';
import {
  courtLabel,
  courtName,
  groupName,
  playerOrGuestName,
  quotedEventName,
} from '@core/api/texts';
import type { LineUp } from '@core/matches';
import { SIDES, type MatchScore } from '@core/scoring';
import { sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../context';

const quoted = (name: z.ZodString) => z.object({ id, name }).optional();

const quotedNames = z.object({
  event: z.object({ id, organiserId: id, name: quotedEventName }).optional(),
  court: quoted(courtName),
  group: quoted(groupName),
  /** With its event's id. */
  fixtureCourt: quoted(courtLabel()),
});
const result = z.object({ id, score: z.custom<MatchScore>() });

/** As they are stored. Account holders are named on reading. */
export const quotesSchema = quotedNames.extend({
  /** As it stood then. */
  match: result.extend({ lineUp: z.custom<LineUp>() }).optional(),
  others: z.array(id).optional(),
});
export type Quotes = z.infer<typeof quotesSchema>;

const player = z.object({
  id: person.shape.id,
  name: playerOrGuestName('match'),
  isGuest: z.boolean(),
});

/** As they go through the gate. */
export const namedQuotes = quotedNames.extend({
  match: result.extend({ sides: z.record(z.enum(SIDES), z.array(player)) }).optional(),
});
export type NamedQuotes = z.infer<typeof namedQuotes>;

export function withPlayersNamed(
  { match, ...quotes }: Quotes,
  personOf: (userId: string) => Person,
): NamedQuotes {
  if (!match) return quotes;
  const sides = mapValues(match.lineUp, (players) =>
    players.map((one) =>
      'guest' in one
        ? { id: null, name: one.guest, isGuest: true }
        : { ...personOf(one.userId), isGuest: false },
    ),
  );
  return { ...quotes, match: { id: match.id, score: match.score, sides } };
}

/** For senders that have only an event's id. Plain SQL, since its table belongs to a later area. */
export async function quoteEvent({ db }: Context, eventId: string): Promise<Quotes['event']> {
  const { rows } = await db.execute<NonNullable<Quotes['event']>>(
    sql`select id, full_name as name, organiser_id as "organiserId" from tournaments where id = ${eventId}`,
  );
  return rows[0];
}

/** The quotes that hold each thing's text. */
const TEXT_OF = {
  court: ['court'],
  event: ['event', 'fixtureCourt', 'match'],
  group: ['group'],
  match: ['match'],
} satisfies Record<string, (keyof Quotes)[]>;

/** Notices about something that an operator removed go on to say "an event" or the like. */
export async function removeQuotes(
  { db }: Context,
  thing: keyof typeof TEXT_OF,
  removedId: string,
): Promise<void> {
  await db.execute(sql`update notices set quotes = quotes - ${sql.param(TEXT_OF[thing])}::text[]
    where quotes <> '{}' and quotes @> ${JSON.stringify({ [thing]: { id: removedId } })}`);
}
