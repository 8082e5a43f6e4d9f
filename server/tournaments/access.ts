/** Who may see an event, and who may act in it. */
import type { Pool } from '@core/age';
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import type { Day } from '@core/time';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isActiveAdult, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { VIEWER_PLACEHOLDER, reachable } from '../visibility/reach';
import { audiencesOf } from './audience';
import { lockEvent } from './lock';
import { readEvent } from './recent';
import type { StoredEntry, StoredEvent, StoredPlayer } from './stored';

export function organises(viewer: Viewer, event: StoredEvent): boolean {
  return event.organiserId === viewer.id && viewer.pool === 'adult';
}

export function isGuardianOf(viewer: Viewer, { account }: StoredPlayer): boolean {
  return account?.pool === 'youth' && account.guardianId === viewer.id;
}

/** The viewer plays in it, or their child does. */
export function isOwnEntry(viewer: Viewer, { players }: StoredEntry): boolean {
  return players.some((player) => player.account?.id === viewer.id || isGuardianOf(viewer, player));
}

export function isInvitedTo(viewer: { id: string }, { players }: StoredEntry): boolean {
  return players.some(({ account, hasAgreed }) => account?.id === viewer.id && !hasAgreed);
}

const children = preparedOnce((db) =>
  db
    .select({ id: users.id, name: users.name, birthDate: users.birthDate })
    .from(users)
    .where(
      and(
        eq(users.guardianId, sql.placeholder('guardianId')),
        eq(users.pool, 'youth'),
        eq(users.standing, 'active'),
      ),
    )
    .orderBy(users.birthDate)
    .prepare('children_to_enter'),
);

export function childrenOf(
  { db }: Context,
  guardian: Viewer,
): Promise<{ id: string; name: string; birthDate: Day }[]> {
  return children(db).execute({ guardianId: guardian.id });
}

export async function isGuardian(ctx: Context, viewer: Viewer): Promise<boolean> {
  return (await childrenOf(ctx, viewer)).length > 0;
}

const organiserInReach = preparedOnce((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.id, sql.placeholder('organiserId')),
        eq(users.pool, 'adult'),
        reachable(VIEWER_PLACEHOLDER, 'reply'),
      ),
    )
    .prepare('organiser_in_reach'),
);

/** Not across the youth line or a block, nor once the organiser's account is gone. */
export async function reachesOrganiser(
  { db }: Context,
  viewer: Viewer,
  event: StoredEvent,
): Promise<boolean> {
  return (
    (await organiserInReach(db).execute({ ...viewer, organiserId: event.organiserId })).length > 0
  );
}

export const isPaused = ({ audience }: StoredEvent): boolean => audience === 'paused';

/** A guardian sees youth events too. */
export async function seesPool(ctx: Context, viewer: Viewer, pool: Pool): Promise<boolean> {
  return pool === viewer.pool || (pool === 'youth' && isGuardian(ctx, viewer));
}

/** An organiser's notes may hold their contact. */
export function notesOf({ about, organiser }: StoredEvent): string {
  return isActiveAdult(organiser) ? about : '';
}

export async function maySee(ctx: Context, viewer: Viewer, event: StoredEvent): Promise<boolean> {
  if (viewer.pool === 'youth' && event.pool === 'adult') return false;
  if (organises(viewer, event) || event.entries.some((entry) => isOwnEntry(viewer, entry))) {
    return true;
  }
  if (viewer.isOperator) return event.status !== 'draft';
  return audiencesOf(viewer).includes(event.audience) && seesPool(ctx, viewer, event.pool);
}

export async function ifVisible(
  ctx: Context,
  viewer: Viewer,
  event: StoredEvent,
): Promise<StoredEvent> {
  if (!(await maySee(ctx, viewer, event))) throw notFound('event');
  return event;
}

export async function loadVisible(ctx: Context, viewer: Viewer, id: string): Promise<StoredEvent> {
  return ifVisible(ctx, viewer, await readEvent(ctx, id));
}

export async function lockVisible(ctx: Context, viewer: Viewer, id: string): Promise<StoredEvent> {
  return ifVisible(ctx, viewer, await lockEvent(ctx, id));
}

export function requireOrganiser(viewer: Viewer, event: StoredEvent): StoredEvent {
  if (!organises(viewer, event))
    throw new Refusal('forbidden', t('Only the organiser can do this.'));
  return event;
}

export async function lockOwn(ctx: Context, viewer: Viewer, id: string): Promise<StoredEvent> {
  return requireOrganiser(viewer, await lockVisible(ctx, viewer, id));
}

/** An entry that the viewer may act on: any as the organiser, or else their own. */
export function requireEntry(viewer: Viewer, event: StoredEvent, entryId: string): StoredEntry {
  const entry = event.entries.find(({ id }) => id === entryId);
  if (!entry) throw notFound('entry');
  if (!isOwnEntry(viewer, entry)) requireOrganiser(viewer, event);
  return entry;
}
