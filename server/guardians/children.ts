import { ageOn } from '@core/age';
import { nextBandChange } from '@core/age/birthdays';
import { notFound } from '@core/api/errors';
import type { Child } from '@core/api/guardians';
import { shortName } from '@core/text';
import { dayIn } from '@core/time';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { isChildOf } from '../accounts/guardianship';
import { users } from '../accounts/tables';
import { loadViewers, viewerColumns, type Viewer } from '../accounts/viewer';
import { cities } from '../cities/tables';
import type { Context } from '../context';

// Anyone can name any address, so those already answered for are listed first.
const MOST_CHILDREN_SHOWN = 50;

export async function listChildren(
  { db, now }: Context,
  guardian: Viewer,
  only?: SQL,
): Promise<Child[]> {
  const rows = await db
    .select({ ...viewerColumns, consent: users.guardianStatus })
    .from(users)
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(and(isChildOf(guardian), only))
    .orderBy(isNull(users.guardianId), users.birthDate, users.id)
    .limit(MOST_CHILDREN_SHOWN);
  return rows.map(({ id, name, birthDate, standing, city, consent }) => {
    const today = dayIn(city.timeZone, now);
    return {
      id,
      standing,
      consent: consent ?? 'pending',
      name: consent === 'pending' ? shortName(name) : name,
      age: ageOn(today, birthDate),
      nextBand: consent === 'pending' ? null : nextBandChange(today, birthDate),
    };
  });
}

export async function loadChild(ctx: Context, guardian: Viewer, childId: string): Promise<Child> {
  const [child] = await listChildren(ctx, guardian, eq(users.id, childId));
  if (!child) throw notFound('child');
  return child;
}

/** The account of a child for whom this guardian has answered. */
export async function requireChild(
  ctx: Context,
  guardian: Viewer,
  childId: string,
): Promise<Viewer> {
  const [child] = await loadViewers(
    ctx,
    and(eq(users.id, childId), eq(users.guardianId, guardian.id)),
  );
  if (!child) throw notFound('child');
  return child;
}
