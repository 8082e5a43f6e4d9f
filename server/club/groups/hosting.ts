import { Refusal } from '@core/api/errors';
import type { GroupForm } from '@core/api/club/groups';
import { t } from '@core/language';
import { foldForSearch } from '@core/text';
import { and, eq, ne } from 'drizzle-orm';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../../accounts/throttle';
import type { Viewer } from '../../accounts/viewer';
import { openRoom, tellThreadChanged } from '../../chat/rooms';
import type { Context } from '../../context';
import { lockByName } from '../../db/lockByName';
import { requireVersion } from '../../repeats/versions';
import { clubGroups } from '../tables';
import { requireHostedGroup } from './read';
import { joinGroup, lockGroup } from './members';

const NEW_GROUPS: Allowance = {
  name: 'new-groups',
  uses: 5,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve started five groups today. Try again tomorrow.'),
};

/** Holds a name until the transaction ends, and returns it as it is searched. */
async function claimName(
  { db }: Context,
  cityId: number,
  name: string,
  groupId: string,
): Promise<string> {
  const searchName = foldForSearch(name);
  if (!searchName)
    throw new Refusal('invalid', t('Put some letters or digits in the name.'), 'name');
  await lockByName(db, `group ${cityId} ${searchName}`);
  const isTaken = and(
    eq(clubGroups.cityId, cityId),
    eq(clubGroups.searchName, searchName),
    ne(clubGroups.id, groupId),
  );
  if (await db.$count(clubGroups, isTaken))
    throw new Refusal('conflict', t('A group in this city already has that name.'), 'name');
  return searchName;
}

export async function createGroup(ctx: Context, host: Viewer, form: GroupForm): Promise<string> {
  await spendAllowance(ctx, NEW_GROUPS, host.id);
  const id = await openRoom(ctx);
  const searchName = await claimName(ctx, host.city.id, form.name, id);
  await ctx.db
    .insert(clubGroups)
    .values({ ...form, id, searchName, cityId: host.city.id, hostId: host.id });
  await joinGroup(ctx, host, id);
  return id;
}

export async function editGroup(
  ctx: Context,
  viewer: Viewer,
  groupId: string,
  form: GroupForm,
): Promise<void> {
  await lockGroup(ctx, groupId);
  const { cityId, version } = await requireHostedGroup(ctx, viewer, groupId);
  requireVersion(form.version, version);
  const searchName = await claimName(ctx, cityId, form.name, groupId);
  await ctx.db
    .update(clubGroups)
    .set({ ...form, searchName, writerId: null })
    .where(eq(clubGroups.id, groupId));
  await tellThreadChanged(ctx, groupId);
}
