/** The further changes that an account's new state calls for. */
import { ageOn, poolForAge } from '@core/age';
import { dayIn } from '@core/time';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { DueChange } from './change';

export async function changeOfPool({ now }: Context, account: Viewer): Promise<DueChange[]> {
  const pool = poolForAge(ageOn(dayIn(account.city.timeZone, now), account.birthDate));
  if (pool === account.pool) return [];
  return [[account.id, { kind: pool === 'adult' ? 'cameOfAge' : 'foundUnderAge' }]];
}

const guardians = alias(users, 'guardians');

/** A guardian who is deleted or under age leaves their children, and returns if that is undone. */
export async function changesOfGuardian({ db }: Context, { id }: Viewer): Promise<DueChange[]> {
  const children = await db
    .select({
      childId: users.id,
      guardian: { id: guardians.id, email: guardians.email },
      isCurrent: sql<boolean>`${users.guardianId} is not null`,
      isEligible: sql<boolean>`${guardians.pool} = 'adult' and ${guardians.deletedAt} is null
        and ${guardians.email} is not null`,
    })
    .from(users)
    .innerJoin(
      guardians,
      eq(guardians.id, sql`coalesce(${users.guardianId}, ${users.formerGuardianId})`),
    )
    .where(
      and(
        or(eq(users.id, id), eq(users.guardianId, id), eq(users.formerGuardianId, id)),
        eq(users.pool, 'youth'),
        isNull(users.deletedAt),
      ),
    )
    .orderBy(users.id);
  return children
    .filter(({ isCurrent, isEligible }) => isCurrent !== isEligible)
    .map(({ childId, guardian, isEligible }) => [
      childId,
      isEligible ? { kind: 'guardianReturned', guardian } : { kind: 'guardianLeft' },
    ]);
}
