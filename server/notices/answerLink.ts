/** The link by which a mail's reader says In or Out for one date of a game. */
import { requestFor, type ParsedInputOf } from '@core/api/endpoint';
import { mailAnswerApi } from '@core/api/games';
import { inviteLink } from '@core/invites';
import { and, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { requireSignature, signText } from '../unsubscribe/link';
import type { StoredKind } from './kinds';
import { notices } from './tables';

export type SignedSeat = ParsedInputOf<typeof mailAnswerApi.ask>['params'];
type Seat = Omit<SignedSeat, 'signature'>;

/** Each links to the date that it asks about. */
const KINDS_TO_ANSWER: StoredKind[] = [
  'regularAsked',
  'regularAskedAfterAll',
  'madeRegular',
  'waitingListServed',
];

const textOf = ({ id, playerId }: Seat): string => `${id}/${playerId}`;

export async function signSeat(ctx: Context, seat: Seat): Promise<SignedSeat> {
  return { ...seat, signature: await signText(ctx, textOf(seat)) };
}

export function requireSignedSeat(ctx: Context, given: SignedSeat): Promise<void> {
  return requireSignature(ctx, textOf(given), given.signature);
}

/** By the id of each of these notices that can be answered. */
export async function answerUrlsFor(
  ctx: Context,
  noticeIds: string[],
): Promise<Map<string, string>> {
  const asking = await ctx.db
    .select()
    .from(notices)
    .where(and(inArray(notices.id, noticeIds), inArray(notices.kind, KINDS_TO_ANSWER)));
  const urls = new Map<string, string>();
  for (const { id, userId, link } of asking) {
    const params = await signSeat(ctx, { id: link.replace(inviteLink(''), ''), playerId: userId });
    urls.set(id, ctx.settings.PUBLIC_URL + requestFor(mailAnswerApi.ask, { params }).url);
  }
  return urls;
}
