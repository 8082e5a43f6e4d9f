/** Who may see an event, and who may act in it. */
import { notFound, Refusal } from '@core/api/errors';
import type { Day } from '@core/time';
import type { ScheduledDraw } from '@core/tournament';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { reachable } from '../visibility/reach';
import {
  drawOf,
  loadEvent,
  lockEvent,
  type StoredEntry,
  type StoredEvent,
  type StoredPlayer,
} from './stored';

export function organises(viewer: Viewer, event: StoredEvent): boolean {
  return event.organiserId === viewer.id && viewer.pool === 'adult';
}

export function isChildOf(viewer: Viewer, { account }: StoredPlayer): boolean {
  return account?.pool === 'youth' && account.guardianId === viewer.id;
}

/** The viewer plays in it, or their child does. */
export function isOwnEntry(viewer: Viewer, { players }: StoredEntry): boolean {
  return players.some((player) => player.account?.id === viewer.id || isChildOf(viewer, player));
}

export function childrenOf(
  { db }: Context,
  guardian: Viewer,
): Promise<{ id: string; name: string; birthDate: Day }[]> {
  return db
    .select({ id: users.id, name: users.name, birthDate: users.birthDate })
    .from(users)
    .where(
      and(eq(users.guardianId, guardian.id), eq(users.pool, 'youth'), eq(users.standing, 'active')),
    )
    .orderBy(users.birthDate);
}

export async function isGuardian(ctx: Context, viewer: Viewer): Promise<boolean> {
  return (await childrenOf(ctx, viewer)).length > 0;
}

/** Not across the youth line or a block, nor once the organiser's account is gone. */
export async function reachesOrganiser(
  { db }: Context,
  viewer: Viewer,
  event: StoredEvent,
): Promise<boolean> {
  return (
    (await db.$count(users, and(eq(users.id, event.organiserId), reachable(viewer, 'reply')))) > 0
  );
}

async function maySee(ctx: Context, viewer: Viewer, event: StoredEvent): Promise<boolean> {
  if (viewer.pool === 'youth' && event.pool === 'adult') return false;
  if (organises(viewer, event) || event.entries.some((entry) => isOwnEntry(viewer, entry))) {
    return true;
  }
  if (event.status === 'draft') return false;
  if (viewer.isOperator) return true;
  if (event.isEarly && !viewer.isMember) return false;
  if (event.status === 'open' && event.organiser.standing !== 'active') return false;
  return viewer.pool === event.pool || isGuardian(ctx, viewer);
}

async function ifVisible(ctx: Context, viewer: Viewer, event: StoredEvent): Promise<StoredEvent> {
  if (!(await maySee(ctx, viewer, event))) throw notFound('event');
  return event;
}

export async function loadVisible(ctx: Context, viewer: Viewer, id: string): Promise<StoredEvent> {
  return ifVisible(ctx, viewer, await loadEvent(ctx, id));
}

export async function lockVisible(ctx: Context, viewer: Viewer, id: string): Promise<StoredEvent> {
  return ifVisible(ctx, viewer, await lockEvent(ctx, id));
}

export function requireOrganiser(viewer: Viewer, event: StoredEvent): StoredEvent {
  if (!organises(viewer, event)) throw new Refusal('forbidden', 'Only the organiser can do this.');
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

export function requireDraw(event: StoredEvent): ScheduledDraw {
  const draw = drawOf(event);
  if (!draw) throw new Refusal('conflict', 'The draw hasn’t been made.');
  return draw;
}

export function requireLiveDraw(event: StoredEvent): ScheduledDraw {
  if (event.isCutShort) throw new Refusal('conflict', 'This event was ended early.');
  return requireDraw(event);
}

export function requireUndrawn(event: StoredEvent): void {
  if (event.plan) throw new Refusal('conflict', 'The draw is made, so entries can’t change.');
}

export function requireNoResult({ fixtures }: StoredEvent, reason: string): void {
  if (fixtures.some(({ result }) => result)) throw new Refusal('conflict', reason);
}
