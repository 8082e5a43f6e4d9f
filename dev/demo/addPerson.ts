/** Makes accounts through the server's own operations, for the demo and for tests. */
import type { PlayProfile } from '@core/api/profile';
import { STARTING_LEVEL, type Sport } from '@core/profile';
import { dayOf } from '@core/time';
import { hashSecret } from '@server/accounts/secrets';
import { users } from '@server/accounts/tables';
import { loadViewer, type Viewer } from '@server/accounts/viewer';
import type { Context } from '@server/context';
import { enrol, updateProfile } from '@server/players/profile';
import { sub } from 'date-fns/sub';
import { eq } from 'drizzle-orm';
import { once } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from './logins';

export const LISBON = 2267057;

export interface PersonDraft extends Partial<PlayProfile> {
  name: string;
  email?: string;
  age?: number;
  birthDate?: string;
  cityId?: number;
  sports?: Sport[];
  /** In every sport, unless `levels` is given. */
  level?: number;
  /** Approves a youth. Without one the youth stays pending. */
  guardian?: Viewer;
  guardianEmail?: string;
}

const passwordHash = once(() => hashSecret(DEMO_PASSWORD));
const anyEmail = (): string => `${randomUUID().slice(0, 13)}@letcord.test`;

export async function addPerson(ctx: Context, draft: PersonDraft): Promise<Viewer> {
  const {
    name,
    email,
    age = 34,
    birthDate,
    cityId = LISBON,
    sports = ['tennis'],
    level = STARTING_LEVEL,
    guardian,
    guardianEmail,
    ...play
  } = draft;
  const id = await enrol(ctx, email ?? anyEmail(), {
    name,
    cityId,
    sports,
    birthDate: birthDate ?? dayOf(sub(ctx.now, { years: age, days: 100 })),
    guardianEmail: guardian?.email ?? guardianEmail ?? anyEmail(),
    passwordHash: await passwordHash(),
  });
  // Approved long ago, so without the mail that tells of it.
  if (guardian) {
    await ctx.db
      .update(users)
      .set({ guardianId: guardian.id, guardianStatus: 'approved' })
      .where(eq(users.id, id));
  }
  await updateProfile(ctx, await loadViewer(ctx, id), {
    levels: sports.map((sport) => ({ sport, level })),
    ...play,
  });
  return loadViewer(ctx, id);
}
