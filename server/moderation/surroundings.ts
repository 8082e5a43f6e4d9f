/** What an operator reads around a reported thing. Nothing, once that thing is gone. */
import type { ContextLine } from '@core/api/moderation';
import { MATCH_STATUS_NAMES, playerIdsOf, statusAt, type Seat } from '@core/matches';
import { writeScore } from '@core/scoring';
import { counted } from '@core/text';
import { and, between, eq } from 'drizzle-orm';
import { messages } from '../chat/tables';
import type { clubGroups } from '../club/tables';
import type { Context } from '../context';
import { courts, reviews } from '../courts/tables';
import { matches } from '../matches/tables';
import { loadPlayProfile } from '../players/profile';
import type { tournaments } from '../tournaments/tables';
import { describeParties } from './parties';

export type ContextReader = (ctx: Context, id: string) => Promise<ContextLine[]>;

const MESSAGES_EITHER_SIDE = 5;

const facts = (labelled: Record<string, string>): ContextLine[] =>
  Object.entries(labelled).flatMap(([label, text]) =>
    text ? [{ label, text, isReported: false }] : [],
  );

export const aroundPlayer: ContextReader = async (ctx, id) =>
  facts({ 'Profile text, now': (await loadPlayProfile(ctx, id)).about });

export const aroundMessage: ContextReader = async (ctx, id) => {
  const [reported] = await ctx.db.select().from(messages).where(eq(messages.id, id));
  if (!reported) return [];
  const { threadId, number } = reported;
  const near = await ctx.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threadId),
        between(messages.number, number - MESSAGES_EITHER_SIDE, number + MESSAGES_EITHER_SIDE),
      ),
    )
    .orderBy(messages.number);
  const senders = await describeParties(
    ctx,
    near.map(({ senderId }) => senderId),
  );
  return near.map((message) => ({
    label: senders[message.senderId].name,
    text: message.text || 'Proposed a match',
    isReported: message.id === id,
  }));
};

export const aroundReview: ContextReader = async ({ db }, id) => {
  const [found] = await db
    .select({ review: reviews, court: courts.name })
    .from(reviews)
    .innerJoin(courts, eq(courts.id, reviews.courtId))
    .where(eq(reviews.id, id));
  if (!found) return [];
  const { stars, text, reply } = found.review;
  return facts({
    Court: found.court,
    Rating: counted(stars, 'star'),
    'Review, now': text,
    'Manager’s reply': reply,
  });
};

export const aroundMatch: ContextReader = async (ctx, id) => {
  const [match] = await ctx.db.select().from(matches).where(eq(matches.id, id));
  if (!match) return [];
  const people = await describeParties(ctx, [match.reporterId, ...playerIdsOf(match.lineUp)]);
  const side = (seats: Seat[]): string =>
    seats.map((seat) => ('guest' in seat ? seat.guest : people[seat.userId].name)).join(' and ');
  return facts({
    Players: `${side(match.lineUp.a)} against ${side(match.lineUp.b)}`,
    Score: writeScore(match.score),
    Status: MATCH_STATUS_NAMES[statusAt(ctx.now, match)],
    'Entered by': people[match.reporterId].name,
  });
};

export function aroundListing(
  table: typeof courts | typeof tournaments | typeof clubGroups,
): ContextReader {
  return async ({ db }, id) => {
    const found = await db
      .select({ name: table.name, about: table.about })
      .from(table)
      .where(eq(table.id, id));
    return found.flatMap(({ name, about }) =>
      facts({ 'Name, now': name, 'Description, now': about }),
    );
  };
}
