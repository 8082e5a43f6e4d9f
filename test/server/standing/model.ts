/** Each change to an account: how it is really made, and what the manual says that it leaves. */
import { guardianApi } from '@core/api/guardians';
import { accountModerationApi as api } from '@core/api/moderationAccounts';
import { dayIn } from '@core/time';
import { users } from '@server/accounts/tables';
import { loadViewer } from '@server/accounts/viewer';
import { answerAgeCheck } from '@server/guardians/ageCheck';
import { keepBirthdays } from '@server/guardians/birthdays';
import { deleteAccount } from '@server/privacy/deletion';
import { sub } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';

export function standingOf({ isDeleted, isSuspended, isHeld, pool, consent }) {
  if (isDeleted) return 'deleted';
  if (isSuspended) return 'suspended';
  if (pool === 'youth' && consent === 'revoked') return 'revoked';
  if (isHeld) return 'age_mismatch';
  return pool === 'youth' && consent !== 'approved' ? 'awaiting_guardian' : 'active';
}

export function accountChanges(server, operator) {
  const bornAgo = (years) => dayIn('UTC', sub(server.clock.now(), { years, days: 2 }));
  const decide = (route, { id }, body?) =>
    operator.call(route, { params: { id }, body: { note: 'Checked', ...body } });
  const answer = (route, consent) => ({
    make: (user) => user.guardian.call(route, { params: user }),
    leaves: ({ pool, hasGuardian }) => pool === 'youth' && hasGuardian && { consent },
  });

  return {
    suspension: {
      make: (user) => decide(api.suspend, user),
      leaves: () => ({ isSuspended: true }),
    },
    restoring: {
      make: (user) => decide(api.restore, user),
      leaves: () => ({ isSuspended: false }),
    },
    'an age hold': {
      make: ({ id }) =>
        server.act(async (ctx) =>
          answerAgeCheck(ctx, await loadViewer(ctx, id), { lowerBound: null, upperBound: 12 }),
        ),
      leaves: () => ({ isHeld: true }),
    },
    'a birth date of 15': {
      make: (user) => decide(api.correctBirthDate, user, { birthDate: bornAgo(15) }),
      leaves: () => ({ isHeld: false, pool: 'youth', band: 'u16' }),
    },
    'a birth date of 30': {
      make: (user) => decide(api.correctBirthDate, user, { birthDate: bornAgo(30) }),
      leaves: () => ({ isHeld: false, pool: 'adult', band: 'adult' }),
    },
    deletion: {
      make: (user) => decide(api.erase, user),
      leaves: () => ({ isDeleted: true }),
    },
    // Ages the one account, since moving the clock would age them all.
    'turning 18': {
      make: ({ id }) =>
        server.act(async (ctx) => {
          await ctx.db
            .update(users)
            .set({ birthDate: bornAgo(18), bandReviewOn: bornAgo(0) })
            .where(and(eq(users.id, id), eq(users.pool, 'youth'), isNull(users.deletedAt)));
          await keepBirthdays(ctx);
        }),
      leaves: () => ({ pool: 'adult', band: 'adult' }),
    },
    revocation: answer(guardianApi.revoke, 'revoked'),
    approval: answer(guardianApi.approve, 'approved'),
    'the guardian’s leaving': {
      make: ({ guardian }) => server.act((ctx) => deleteAccount(ctx, guardian.id)),
      leaves: ({ consent }) => ({
        hasGuardian: false,
        consent: consent === 'revoked' ? consent : 'pending',
      }),
    },
  };
}
