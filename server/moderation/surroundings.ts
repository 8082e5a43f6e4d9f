/** What an operator reads around a reported thing. Nothing, once that thing is gone. */
import type { ContextLine } from '@core/api/moderation';
import { listAll, t } from '@core/language';
import { MATCH_STATUS_NAMES, playerIdsOf, statusAt, type LineUpPlayer } from '@core/matches';
import { SPORT_NAMES } from '@core/profile';
import { writeScore } from '@core/scoring';
import { and, between, eq, getTableColumns } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { messages } from '../chat/tables';
import type { Context } from '../context';
import { courts, reviews } from '../courts/tables';
import { invites } from '../invites/tables';
import { matches } from '../matches/tables';
import { describeAccounts } from './visibleAccounts';

export type ContextReader = (ctx: Context, id: string) => Promise<ContextLine[]>;

const MESSAGES_EITHER_SIDE = 5;

const facts = (labelled: Record<string, string>): ContextLine[] =>
  Object.entries(labelled).flatMap(([label, text]) =>
    text ? [{ label, text, isReported: false }] : [],
  );

export const aroundMessage: ContextReader = async (ctx, id) => {
  const [reported] = await ctx.db.select().from(messages).where(eq(messages.id, id));
  if (!reported) return [];
  const { threadId, number } = reported;
  const near = await ctx.db
    .select({ ...getTableColumns(messages), note: invites.note })
    .from(messages)
    .leftJoin(invites, eq(invites.id, messages.inviteId))
    .where(
      and(
        eq(messages.threadId, threadId),
        between(messages.number, number - MESSAGES_EITHER_SIDE, number + MESSAGES_EITHER_SIDE),
      ),
    )
    .orderBy(messages.number);
  const senders = await describeAccounts(
    ctx,
    near.map(({ senderId }) => senderId),
  );
  return near.map((message) => ({
    label: senders[message.senderId].name,
    text: message.text || compact([t('Proposed a match'), message.note]).join('\n'),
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
    [t('Court')]: found.court,
    [t('Rating')]: t('{count, plural, one {# star} other {# stars}}', { count: stars }),
    [t('noun::Review')]: text,
    [t('Manager’s reply')]: reply,
  });
};

export const aroundMatch: ContextReader = async (ctx, id) => {
  const [match] = await ctx.db.select().from(matches).where(eq(matches.id, id));
  if (!match) return [];
  const people = await describeAccounts(ctx, [match.reporterId, ...playerIdsOf(match.lineUp)]);
  const side = (players: LineUpPlayer[]): string =>
    listAll(
      players.map((player) => ('guest' in player ? player.guest : people[player.userId].name)),
    );
  return facts({
    [t('Players')]: t('{first} against {second}', {
      first: side(match.lineUp.a),
      second: side(match.lineUp.b),
    }),
    [t('Sport')]: SPORT_NAMES[match.sport],
    [t('Score')]: writeScore(match.score),
    [t('Status')]: MATCH_STATUS_NAMES[statusAt(ctx.now, match)],
    [t('Entered by')]: people[match.reporterId].name,
  });
};
