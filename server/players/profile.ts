import { Refusal } from '@core/api/errors';
import type { PlayProfile, ProfileForm } from '@core/api/profile';
import { mergeSlots, STARTING_LEVEL, weekMask } from '@core/profile';
import { foldForSearch } from '@core/text';
import { eq, sql } from 'drizzle-orm';
import { pick, uniq, uniqBy } from 'es-toolkit';
import { createUser } from '../accounts/signUp';
import { users, type PendingSignUp } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { requireCity } from '../cities/lookup';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { listings, profiles } from './tables';

const BLANK_PROFILE: PlayProfile = {
  levels: [],
  style: null,
  pace: null,
  availability: [],
  goals: [],
  about: '',
};

const profileQuery = preparedOnce((db) =>
  db
    .select({ profile: profiles, sport: listings.sport, level: listings.level })
    .from(profiles)
    .innerJoin(listings, eq(listings.userId, profiles.userId))
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(eq(profiles.userId, sql.placeholder('userId')))
    .orderBy(sql`array_position(${users.sports}, ${listings.sport})`)
    .prepare('play_profile'),
);

/** Checks nobody's right to see it: that is the caller's job. */
export async function loadPlayProfile({ db }: Context, userId: string): Promise<PlayProfile> {
  const rows = await profileQuery(db).execute({ userId });
  if (rows.length === 0) return BLANK_PROFILE;
  return {
    ...pick(rows[0].profile, ['style', 'pace', 'availability', 'goals', 'about']),
    levels: rows.map(({ sport, level }) => ({ sport, level })),
  };
}

async function writePlayProfile(
  { db }: Context,
  userId: string,
  profile: PlayProfile,
): Promise<void> {
  const levels = uniqBy(profile.levels, ({ sport }) => sport);
  const [user] = await db
    .update(users)
    .set({ sports: levels.map(({ sport }) => sport) })
    .where(eq(users.id, userId))
    .returning();
  await db.delete(listings).where(eq(listings.userId, userId));
  await db.delete(profiles).where(eq(profiles.userId, userId));
  if (levels.length === 0) return;

  const { style, pace, about } = profile;
  const goals = uniq(profile.goals);
  const availability = mergeSlots(profile.availability);
  await db.insert(profiles).values({ userId, style, pace, about, goals, availability });
  await db.insert(listings).values(
    levels.map((sportLevel) => ({
      ...sportLevel,
      ...pick(user, ['cityId', 'pool', 'isFindable', 'memberUntil', 'searchName']),
      userId,
      goals,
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
  { name, cityId, ...play }: Partial<ProfileForm>,
): Promise<void> {
  if (viewer.pool === 'youth' && play.levels?.length === 0) {
    throw new Refusal('invalid', 'Choose at least one sport.', 'levels');
  }
  if (cityId) await requireCity(ctx, cityId);
  // This also locks the account, so that two edits can't overwrite each other's parts.
  await ctx.db
    .update(users)
    .set({ name, searchName: name && foldForSearch(name), cityId, needsFirstRun: false })
    .where(eq(users.id, viewer.id));
  await writePlayProfile(ctx, viewer.id, { ...(await loadPlayProfile(ctx, viewer.id)), ...play });
}
