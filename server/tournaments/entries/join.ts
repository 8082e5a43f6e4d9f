/** Asking for a place: an adult for themselves, a guardian for their child. */
import { accessRefusal } from '@core/api/access';
import { Refusal } from '@core/api/errors';
import type { JoinForm } from '@core/api/tournamentEntries';
import type { EntryPlayer } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { foldForSearch } from '@core/text';
import { dayIn } from '@core/time';
import { MOST_ENTRANTS, whyClosed } from '@core/tournament';
import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../../accounts/throttle';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { isInvitedTo, isOwnEntry, lockVisible, organises, reachesOrganiser } from '../access';
import { announce, refreshScreens } from '../announce';
import { enterableChildren } from '../present';
import type { StoredEvent, StoredPlayer } from '../stored';
import { entryPlayers } from '../tables';
import { insertEntries, toNewPlayer, type NewEntryPlayer } from './insert';

const REQUESTS: Allowance = {
  name: 'event-requests',
  uses: 30,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve asked to join many events today. Try again tomorrow.'),
};

const MOST_ENTRIES_WITH_REQUESTS = 2 * MOST_ENTRANTS;

async function requireOpenTo(ctx: Context, viewer: Viewer, event: StoredEvent): Promise<void> {
  const closed = whyClosed(event, dayIn(event.timeZone, ctx.now));
  if (closed) throw new Refusal('conflict', closed);
  if (
    !(await reachesOrganiser(ctx, viewer, event)) ||
    event.entries.length >= MOST_ENTRIES_WITH_REQUESTS
  ) {
    throw new Refusal('conflict', t('This event isn’t taking requests.'));
  }
}

async function childAsPlayer(
  ctx: Context,
  guardian: Viewer,
  event: StoredEvent,
  { child, partner }: JoinForm,
): Promise<NewEntryPlayer> {
  const children = await enterableChildren(ctx, guardian, event);
  if (!child || !children.some(({ id }) => id === child.id)) {
    const reason = t('Choose a child of yours who is young enough and isn’t entered yet.');
    throw new Refusal('invalid', reason, 'child');
  }
  if (partner && 'id' in partner)
    throw new Refusal('invalid', t('Give the partner’s name.'), 'partner');
  return { userId: child.id, name: child.name, hasAgreed: true };
}

function viewerAsPlayer(viewer: Viewer, { child }: JoinForm): NewEntryPlayer {
  if (child) throw new Refusal('invalid', t('This event is for adults.'), 'child');
  const refusal = accessRefusal('player', viewer);
  if (refusal) throw refusal;
  return toNewPlayer(viewer, { id: viewer.id });
}

/** Guardians can't look up other children, so two who name each other's child make one pair. */
async function completesPair(
  ctx: Context,
  event: StoredEvent,
  [child, partner]: NewEntryPlayer[],
): Promise<boolean> {
  const folded = (players: { name: string }[]): string =>
    players.map(({ name }) => foldForSearch(name)).join();
  const pair = event.entries.find(
    ({ players }) =>
      folded(players) === folded([partner, child]) && players[0].account && !players[1].account,
  );
  if (!pair) return false;
  await ctx.db
    .update(entryPlayers)
    .set(child)
    .where(and(eq(entryPlayers.entryId, pair.id), eq(entryPlayers.seat, 1)));
  refreshScreens(ctx, event);
  return true;
}

/** The same request again, from a screen that hasn't heard of the first. */
function isAlreadyEntered(
  viewer: Viewer,
  event: StoredEvent,
  { child, partner }: JoinForm,
): boolean {
  const isSamePlayer = (wanted: EntryPlayer, { account, name }: StoredPlayer): boolean =>
    'id' in wanted ? account?.id === wanted.id : name === wanted.name;
  const asked = compact([child ?? { id: viewer.id }, partner]);
  return event.entries.some(
    (entry) =>
      isOwnEntry(viewer, entry) &&
      !isInvitedTo(viewer, entry) &&
      entry.players.every((player, index) => asked[index] && isSamePlayer(asked[index], player)),
  );
}

export async function askToJoin(
  ctx: Context,
  viewer: Viewer,
  id: string,
  form: JoinForm,
): Promise<void> {
  const event = await lockVisible(ctx, viewer, id);
  if (isAlreadyEntered(viewer, event, form)) return;
  await requireOpenTo(ctx, viewer, event);
  await spendAllowance(ctx, REQUESTS, viewer.id);
  const isForChild = event.pool === 'youth';
  const players = [
    isForChild ? await childAsPlayer(ctx, viewer, event, form) : viewerAsPlayer(viewer, form),
  ];
  if (form.partner) players.push(toNewPlayer(viewer, form.partner));
  if (isForChild && form.partner && (await completesPair(ctx, event, players))) return;

  await insertEntries(ctx, viewer, event, [{ players, isAccepted: organises(viewer, event) }]);
  await announce(ctx, event, {
    to: [event.organiserId],
    kind: isForChild ? 'childEntryRequested' : 'entryRequested',
    actorId: viewer.id,
    by: viewer,
  });
}
