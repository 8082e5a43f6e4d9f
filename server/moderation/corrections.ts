/** What an operator puts right from an account's page, with or without a report. */
import { notFound, Refusal } from '@core/api/errors';
import { PAGE_SIZE } from '@core/api/fields';
import type { CourtOnFile } from '@core/api/moderationAccounts';
import { t } from '@core/language';
import { sideOf } from '@core/matches';
import { searchTerms } from '@core/text';
import { and, eq, like } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { handOverCourt } from '../courts/oversight';
import { courts } from '../courts/tables';
import { voidMatch } from '../matches/answers';
import { lockMatch } from '../matches/store';
import { recordAction } from '../reports/recordAction';
import { describeAccounts, requireVisibleAccount } from './visibleAccounts';

interface Correction {
  userId: string;
  subjectId: string;
  note: string;
}

export async function voidMatchOf(
  ctx: Context,
  operator: Viewer,
  correction: Correction,
): Promise<void> {
  const { userId, subjectId } = correction;
  const match = await lockMatch(ctx, subjectId);
  if (!sideOf(match.lineUp, userId)) throw notFound('match');
  await requireVisibleAccount(ctx, userId);
  if (match.status === 'void')
    throw new Refusal('conflict', t('This match is struck out already.'));
  await voidMatch(ctx, subjectId);
  await recordAction(ctx, operator, { ...correction, kind: 'matchVoided' });
}

/** In every city, hidden and removed ones too. */
export async function findCourts(ctx: Context, name: string): Promise<CourtOnFile[]> {
  const words = searchTerms(name);
  if (words.length === 0) return [];
  const rows = await ctx.db
    .select({
      id: courts.id,
      name: courts.name,
      cityName: cities.name,
      managerId: courts.managerId,
    })
    .from(courts)
    .innerJoin(cities, eq(cities.id, courts.townId))
    .where(and(...words.map((word) => like(courts.searchWords, `% ${word}%`))))
    .orderBy(courts.searchWords)
    .limit(PAGE_SIZE);
  const managers = await describeAccounts(
    ctx,
    rows.map(({ managerId }) => managerId),
  );
  return rows.map((court) => ({
    ...court,
    managerName: court.managerId && managers[court.managerId].name,
  }));
}

export async function handCourtTo(
  ctx: Context,
  operator: Viewer,
  correction: Correction,
): Promise<void> {
  await requireVisibleAccount(ctx, correction.userId);
  await handOverCourt(ctx, operator, correction.subjectId, correction.userId);
  await recordAction(ctx, operator, { ...correction, kind: 'courtHandedOver' });
}
