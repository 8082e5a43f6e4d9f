import { Refusal } from '@core/api/errors';
import type { OwnProfile, PlayProfile, ProfileForm } from '@core/api/profile';
import { t } from '@core/language';
import { mergeSlots, STARTING_LEVEL, weekMask, type Sport } from '@core/profile';
import { foldForSearch } from '@core/text';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { differenceBy, isEqual, omit, pick, uniq, uniqBy, xorWith } from 'es-toolkit';
import { createUser } from '../accounts/signUp';
import { users, type PendingSignUp } from '../accounts/tables';
import { loadViewer, type Viewer } from '../accounts/viewer';
import { placeIn, requireTown } from '../cities/lookup';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { placeRankEntries } from '../ranking/bands';
import { requireVersion, versionOf } from '../repeats/versions';
import { markLevelsStale } from './markLevelsStale';
import { listings, profiles } from './tables';

type StoredProfile = PlayProfile & Pick<OwnProfile, 'formerLevels'>;

const sportOf = ({ sport }: { sport: Sport }): Sport => sport;

const BLANK_PROFILE: StoredProfile = {
  levels: [],
  formerLevels: [],
  gender: null,
  style: null,
  pace: null,
  availability: [],
  onlyConnectionsSeeHours: false,
  goals: [],
  about: '',
};

const profileQuery = preparedOnce((db) => {
  // The form names the town that was chosen, so saving it unchanged moves nobody.
  const { name, townId: cityId } = users;
  const edited = Object.values(omit(getTableColumns(profiles), ['userId', 'formerLevels']));
  const levels = sql<PlayProfile['levels']>`to_json(array(
    select json_build_object('sport', sport, 'level', level) from ${listings}
    where ${listings.userId} = ${users.id} order by array_position(${users.sports}, sport)))`;
  const version = versionOf(name, cityId, levels, ...edited);
  return db
    .select({ name, cityId, levels, version, kept: profiles })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('play_profile');
});

/** Checks nobody's right to see it: that is the caller's job. */
export async function loadPlayProfile({ db }: Context, userId: string): Promise<OwnProfile> {
  const [{ kept, ...rest }] = await profileQuery(db).execute({ userId });
  return { ...(kept ?? BLANK_PROFILE), ...rest };
}

async function writePlayProfile(
  { db }: Context,
  userId: string,
  profile: StoredProfile,
): Promise<void> {
  const levels = uniqBy(profile.levels, sportOf);
  const [user] = await db
    .update(users)
    .set({ sports: levels.map(sportOf) })
    .where(eq(users.id, userId))
    .returning();
  await db.delete(listings).where(eq(listings.userId, userId));
  await db.delete(profiles).where(eq(profiles.userId, userId));

  const { style, pace, about } = profile;
  const searched = {
    ...pick(profile, ['gender', 'onlyConnectionsSeeHours']),
    goals: uniq(profile.goals),
  };
  const availability = mergeSlots(profile.availability);
  const formerLevels = differenceBy(profile.formerLevels, levels, sportOf);
  await db
    .insert(profiles)
    .values({ ...searched, userId, style, pace, about, availability, formerLevels });
  if (levels.length === 0) return;
  await db.insert(listings).values(
    levels.map((sportLevel) => ({
      ...sportLevel,
      ...pick(user, ['cityId', 'townId', 'pool', 'isFindable', 'memberUntil', 'searchName']),
      ...searched,
      userId,
      style: style ?? ('unset' as const),
      pace: pace ?? ('unset' as const),
      week: weekMask(availability),
    })),
  );
}

/** Creates an account with a starting profile in each of its sports, and returns its id. */
export async function enrol(ctx: Context, address: string, signUp: PendingSignUp): Promise<string> {
  const userId = await createUser(ctx, address, signUp);
  const levels = signUp.sports.map((sport) => ({ sport, level: STARTING_LEVEL }));
  await writePlayProfile(ctx, userId, { ...BLANK_PROFILE, levels });
  return userId;
}

export async function updateProfile(
  ctx: Context,
  viewer: Viewer,
  { name, cityId, version, ...play }: Partial<ProfileForm>,
): Promise<void> {
  if (viewer.pool === 'youth' && play.levels?.length === 0) {
    throw new Refusal('invalid', t('Choose at least one sport.'), 'levels');
  }
  const place = cityId ? placeIn(await requireTown(ctx, cityId)) : undefined;
  const isMine = eq(users.id, viewer.id);
  await ctx.db.select({ id: users.id }).from(users).where(isMine).for('no key update');
  const before = await loadPlayProfile(ctx, viewer.id);
  requireVersion(version, before.version);

  await ctx.db
    .update(users)
    .set({ name, searchName: name && foldForSearch(name), ...place, needsFirstRun: false })
    .where(isMine);
  if (cityId && cityId !== viewer.town.id) ctx.tell([viewer.id], { type: 'changed' });
  const after = { ...before, ...play, formerLevels: [...before.levels, ...before.formerLevels] };
  await writePlayProfile(ctx, viewer.id, after);

  const rerated = uniq(xorWith(before.levels, after.levels, isEqual).map(sportOf));
  if (rerated.length === 0) return;
  await markLevelsStale(
    ctx,
    rerated.map((sport) => ({ userId: viewer.id, sport })),
  );
  await placeRankEntries(ctx, await loadViewer(ctx, viewer.id));
}
