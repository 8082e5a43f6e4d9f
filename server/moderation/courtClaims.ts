import type { CourtClaim } from '@core/api/courtClaims';
import { notFound } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { declineClaims } from '../courts/claims';
import { courtRefColumns, lockCourt, type LockedCourt } from '../courts/lookup';
import { handOverCourt } from '../courts/oversight';
import { courtClaims, courts } from '../courts/tables';
import { instantAndId, PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { recordAction } from '../reports/recordAction';
import { describeAccounts, isOthersCase } from './visibleAccounts';

export const isClaimFor = (operator: Viewer): SQL => isOthersCase(operator, courtClaims.userId);

export async function listCourtClaims(
  ctx: Context,
  operator: Viewer,
  cursor?: string,
): Promise<Page<CourtClaim>> {
  const after = readCursor(cursor, instantAndId);
  const rows = await ctx.db
    .select({
      ...getTableColumns(courtClaims),
      court: { ...courtRefColumns, address: courts.address },
    })
    .from(courtClaims)
    .innerJoin(courts, eq(courts.id, courtClaims.courtId))
    .where(
      and(
        isClaimFor(operator),
        after && sql`(${courtClaims.sentAt}, ${courtClaims.id}) > ${after}`,
      ),
    )
    .orderBy(courtClaims.sentAt, courtClaims.id)
    .limit(PAGE_LIMIT);
  const senders = await describeAccounts(
    ctx,
    rows.map(({ userId }) => userId),
  );
  return toPage(
    rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString(), sender: senders[row.userId] })),
    ({ sentAt, id }) => [sentAt, id],
  );
}

/** It is read again under its court's lock, since another operator may have just decided it. */
async function lockClaim(
  ctx: Context,
  operator: Viewer,
  claimId: string,
): Promise<{ court: LockedCourt; userId: string }> {
  const isThisOne = and(eq(courtClaims.id, claimId), isClaimFor(operator));
  const [claim] = await ctx.db.select().from(courtClaims).where(isThisOne);
  const court = claim && (await lockCourt(ctx, operator, claim.courtId));
  if (!court || (await ctx.db.$count(courtClaims, isThisOne)) === 0) throw notFound('message');
  return { court, userId: claim.userId };
}

export async function approveCourtClaim(
  ctx: Context,
  operator: Viewer,
  claimId: string,
  note: string,
): Promise<void> {
  const { court, userId } = await lockClaim(ctx, operator, claimId);
  await handOverCourt(ctx, operator, court.id, userId);
  await recordAction(ctx, operator, { kind: 'courtHandedOver', userId, subjectId: court.id, note });
}

export async function declineCourtClaim(
  ctx: Context,
  operator: Viewer,
  claimId: string,
  note: string,
): Promise<void> {
  const { court, userId } = await lockClaim(ctx, operator, claimId);
  await declineClaims(ctx, court, userId);
  await recordAction(ctx, operator, {
    kind: 'courtClaimDeclined',
    userId,
    subjectId: court.id,
    note,
  });
}
