import { bandOn } from '@core/age';
import type { Entry, Tournament } from '@core/api/tournamentShapes';
import { dayIn } from '@core/time';
import { isYoungEnough, takesEntries, takesRequests } from '@core/tournament';
import { omit } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { toPerson } from '../visibility/people';
import {
  childrenOf,
  isInvitedTo,
  isOwnEntry,
  maySee,
  notesOf,
  organises,
  reachesOrganiser,
} from './access';
import { otherCategoriesByEntry, readCategories } from './categories/read';
import { fixturesAsAgreed } from './draws/agreedTimes';
import { fixtureMatches } from './draws/fixtureMatches';
import { leavesAfterRound } from './entries/leavers';
import { feeOwed } from './leagueFee';
import { nameEntry } from './naming';
import { accountIdsOf, drawOf, stateOf, type StoredEntry, type StoredEvent } from './stored';

function publicUrlOf({ settings }: Context, { publicSlug }: StoredEvent): string | null {
  return publicSlug && `${settings.PUBLIC_URL}/t/${publicSlug}`;
}

/** The guardian's children who are young enough for this event and not in it yet. */
export async function enterableChildren(
  ctx: Context,
  guardian: Viewer,
  event: StoredEvent,
): Promise<Tournament['children']> {
  if (event.pool !== 'youth' || !takesRequests(event)) return [];
  const today = dayIn(event.timeZone, ctx.now);
  const entered = accountIdsOf(event.entries);
  return (await childrenOf(ctx, guardian)).filter(
    ({ id, birthDate }) =>
      !entered.includes(id) && isYoungEnough(bandOn(today, birthDate), event.ageBand),
  );
}

function toEntry(
  viewer: Viewer,
  event: StoredEvent,
  entry: StoredEntry,
  alsoIn: Entry['alsoIn'],
): Entry {
  const { name, players } = nameEntry(viewer, event, entry);
  // Field by field: spreading is slow enough to show in a full event.
  return {
    id: entry.id,
    seed: entry.seed,
    isChampion: entry.isChampion,
    isLeaving: leavesAfterRound(event, entry),
    name,
    players,
    alsoIn,
    state: stateOf(entry),
    isMine: isOwnEntry(viewer, entry),
    awaitsMe:
      takesEntries(event) &&
      (isInvitedTo(viewer, entry) || (!entry.isAccepted && organises(viewer, event))),
  };
}

/** An invitation or a draw can open one category to someone who may not see the others yet. */
async function visibleCategoryIds(
  ctx: Context,
  viewer: Viewer,
  all: StoredEvent[],
): Promise<string[]> {
  const visible: string[] = [];
  for (const category of all) if (await maySee(ctx, viewer, category)) visible.push(category.id);
  return visible;
}

/** An event as this viewer may see it. */
export async function showTournament(
  ctx: Context,
  viewer: Viewer,
  event: StoredEvent,
): Promise<Tournament> {
  const { organiser } = event;
  const isOrganiser = organises(viewer, event);
  const leagueFee = isOrganiser ? await feeOwed(ctx, viewer, event) : null;
  const isInReach = isOrganiser || (await reachesOrganiser(ctx, viewer, event));
  const [all, fixtures, matches] = await Promise.all([
    event.categories.length > 1 ? readCategories(ctx, event) : null,
    fixturesAsAgreed(ctx, viewer, event),
    fixtureMatches(ctx, viewer, event),
  ]);
  const visibleIds = all ? await visibleCategoryIds(ctx, viewer, all) : [event.id];
  const alsoIn = all && isOrganiser ? otherCategoriesByEntry(all, event) : null;
  return {
    ...omit(event, ['plan', 'fixtures']),
    categories: event.categories.filter((category) => visibleIds.includes(category.id)),
    isOrganiser,
    about: notesOf(event),
    organiser: isInReach ? toPerson(viewer, organiser) : null,
    contact: isInReach ? event.contact : null,
    publicUrl: publicUrlOf(ctx, event),
    leagueFee: leagueFee && { owed: leagueFee, isPaid: event.leagueFeePaidAt !== null },
    children: await enterableChildren(ctx, viewer, event),
    entries: event.entries
      .map((entry) => toEntry(viewer, event, entry, alsoIn?.get(entry.id)))
      .filter(
        ({ state, isMine }) => isOrganiser || isMine || state === 'in' || state === 'withdrawn',
      ),
    draw: drawOf({ ...event, fixtures }),
    ...matches,
  };
}
