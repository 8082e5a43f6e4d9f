/** The players of a league fixture agree its time by an invite that is tied to it. */
import { notFound, Refusal } from '@core/api/errors';
import type { Invite, TimeAndCourt } from '@core/api/invites';
import { t } from '@core/language';
import { hasStarted } from '@core/schedule';
import { formatOf } from '@core/tournament';
import { and, desc, eq, not } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { isVisibleTo } from '../invites/participation';
import { inviteColumns, toInvite } from '../invites/read';
import { sendInvite } from '../invites/send';
import { invites } from '../invites/tables';
import { loadVisible, lockVisible } from '../tournaments/access';
import { lineUpOf } from '../tournaments/draws/lineUpOf';
import type { FixtureAddress } from '../tournaments/draws/schedule';
import { requireLiveDraw } from '../tournaments/phases';
import { accountIdsOf } from '../tournaments/stored';
import { fixtures } from '../tournaments/tables';

/** The viewer's latest invite for the fixture that waits for an answer or is agreed. */
export async function loadFixturePlan(
  ctx: Context,
  viewer: Viewer,
  { id, no }: FixtureAddress,
): Promise<Invite | null> {
  if (!lineUpOf(await loadVisible(ctx, viewer, id), no)) throw notFound('match');
  return findPlan(ctx, viewer, { id, no });
}

async function findPlan(
  ctx: Context,
  viewer: Viewer,
  { id, no }: FixtureAddress,
): Promise<Invite | null> {
  const rows = await ctx.db
    .select(inviteColumns)
    .from(fixtures)
    .innerJoin(invites, eq(invites.fixtureId, fixtures.id))
    .where(
      and(
        eq(fixtures.tournamentId, id),
        eq(fixtures.no, no),
        not(invites.isCancelled),
        isVisibleTo(viewer),
      ),
    )
    .orderBy(desc(invites.startsAt));
  const plans = rows.map((row) => toInvite(viewer, row, ctx.now));
  return plans.find(({ status }) => status === 'sent' || status === 'accepted') ?? null;
}

/** Returns the invite's id. */
export async function proposeFixtureTime(
  ctx: Context,
  viewer: Viewer,
  { id, no }: FixtureAddress,
  form: TimeAndCourt,
): Promise<string> {
  const event = await lockVisible(ctx, viewer, id);
  requireLiveDraw(event);
  const lineUp = lineUpOf(event, no);
  if (!lineUp) throw notFound('match');
  if (!formatOf(event).isLeague)
    throw new Refusal('forbidden', t('The organiser sets the times in this event.'));
  if (lineUp.state !== 'ready') throw new Refusal('conflict', t('This match is already settled.'));
  const [own, opposing] = partition(Object.values(lineUp.sides), (entry) =>
    accountIdsOf([entry]).includes(viewer.id),
  );
  if (own.length === 0) throw new Refusal('forbidden', t('Only its players can propose a time.'));
  const opponentIds = accountIdsOf(opposing);
  if (opponentIds.length === 0)
    throw new Refusal(
      'conflict',
      t('Your opponent isn’t on Letcord. Ask the organiser for a time.'),
    );
  const earlier = await findPlan(ctx, viewer, { id, no });
  // One whose time has come and gone, rained off perhaps, can be set again.
  if (earlier && !hasStarted(earlier, ctx.now))
    throw new Refusal(
      'conflict',
      t('A time has already been proposed for this match. Go back to see it.'),
    );

  const [{ fixtureId }] = await ctx.db
    .insert(fixtures)
    .values({ tournamentId: id, no })
    .onConflictDoUpdate({ target: [fixtures.tournamentId, fixtures.no], set: { no } })
    .returning({ fixtureId: fixtures.id });
  const { sport, discipline, cityId } = event;
  const partnerId = accountIdsOf(own).find((userId) => userId !== viewer.id);
  const plan = { ...form, sport, discipline, cityId, fixtureId, opponentIds, partnerId };
  return sendInvite(ctx, viewer, plan, 'reply');
}
