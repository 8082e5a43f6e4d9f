/** What each change to an account does, in every area. */
import { dayIn, daysAfter } from '@core/time';
import { accountMailJob, type MailTopic } from '../accounts/accountMail';
import { endAllSessions } from '../accounts/sessions';
import type { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { settleClub } from '../club/membership/settle';
import type { Context } from '../context';
import { pauseOrResumeCourts } from '../courts/leaving';
import { withdrawFromAll } from '../invites/withdraw';
import { enqueue } from '../jobs/queue';
import { withdrawUnconfirmedMatches } from '../matches/answers';
import type { KindAbout } from '../notices/kinds';
import { notifyGuardians } from '../notices/notifyGuardians';
import { placeRankEntries } from '../ranking/bands';
import { closeOrganisedEvents, leaveEvents } from '../tournaments/leaving';
import type { ChangeDetails, ChangeKind, DueChange, LockedAccount } from './change';
import { changeOfPool, changesOfGuardian } from './dueChanges';

type Columns = Partial<typeof users.$inferInsert>;
type Effect = (ctx: Context, account: LockedAccount) => Promise<unknown>;
type Follower = (ctx: Context, account: Viewer) => Promise<unknown>;

interface Row<Details> {
  sets: (facts: Details & { account: LockedAccount; now: Date }) => Columns;
  effects: Effect[];
  leadsTo?: (ctx: Context, account: Viewer) => Promise<DueChange[]>;
}

const settleMembership: Follower = (ctx, { id }) => settleClub(ctx, id);

/**
 * Run after every change but a deletion. Each hides or shows what the account has by its present
 * state alone, so the order of changes doesn't matter, and undoing one brings everything back.
 */
export const FOLLOWERS: Follower[] = [pauseOrResumeCourts, placeRankEntries, settleMembership];

// These end what other players rely on, and tell them. Undoing the change doesn't bring it back.
const cancelPlans: Effect = (ctx, account) => withdrawFromAll(ctx, account);
const withdrawEntries: Effect = (ctx, { id }) => leaveEvents(ctx, id);
const withdrawResults: Effect = (ctx, { id }) => withdrawUnconfirmedMatches(ctx, id);
const endOrganisedEvents: Effect = (ctx, { id }) => closeOrganisedEvents(ctx, id);
const leavePool = [cancelPlans, withdrawEntries, withdrawResults];

const signOut: Effect = (ctx, { id }) => endAllSessions(ctx, id);
const wipeOpenApps: Effect = async (ctx, { id }) => ctx.tell([id], { type: 'account-closed' });

function mail(about: MailTopic): Effect {
  return (ctx, { id }) => enqueue(ctx, accountMailJob, { userId: id, about });
}

function tellGuardian(
  kind: Extract<KindAbout<never, 'actorId'>, `child${string}`>,
  linkTo?: () => string,
): Effect {
  return (ctx, { id }) => notifyGuardians(ctx, [id], { kind }, linkTo);
}

function unlessRevoked(effect: Effect): Effect {
  return async (ctx, account) => account.guardianStatus === 'revoked' || effect(ctx, account);
}

const toDashboard = (): string => '/guardian';

function withGuardian(
  { guardian }: ChangeDetails['approved'],
  guardianStatus: Columns['guardianStatus'],
): Columns {
  return {
    guardianStatus,
    guardianId: guardian.id,
    guardianEmail: guardian.email,
    askedGuardianId: null,
    formerGuardianId: null,
  };
}

/** A revocation outlasts the guardian who made it. */
function withoutGuardian(account: LockedAccount): Columns {
  return {
    guardianStatus: account.guardianStatus === 'revoked' ? 'revoked' : 'pending',
    guardianId: null,
    guardianEmail: null,
    askedGuardianId: null,
    formerGuardianId: account.guardianId ?? account.formerGuardianId,
  };
}

export const EFFECTS: { [Kind in ChangeKind]: Row<ChangeDetails[Kind]> } = {
  approved: {
    sets: (facts) => withGuardian(facts, 'approved'),
    effects: [mail('approved')],
  },
  refused: {
    sets: (facts) => withGuardian(facts, 'revoked'),
    effects: [withdrawEntries, wipeOpenApps, signOut, mail('refused')],
  },
  revoked: {
    sets: () => ({ guardianStatus: 'revoked' }),
    effects: [cancelPlans, withdrawEntries, wipeOpenApps, signOut, mail('revoked')],
  },
  guardianLeft: {
    sets: ({ account }) => withoutGuardian(account),
    effects: [cancelPlans, signOut, unlessRevoked(mail('guardianLeft'))],
  },
  guardianReturned: {
    sets: (facts) =>
      withGuardian(facts, facts.account.guardianStatus === 'revoked' ? 'revoked' : 'approved'),
    effects: [unlessRevoked(mail('guardianReturned'))],
  },
  suspended: {
    sets: ({ now }) => ({ suspendedAt: now }),
    effects: [cancelPlans, signOut, mail('suspended'), tellGuardian('childSuspended')],
  },
  restored: {
    sets: () => ({ suspendedAt: null }),
    effects: [mail('restored'), tellGuardian('childRestored')],
  },
  held: {
    sets: ({ now }) => ({ ageMismatchAt: now }),
    effects: [cancelPlans, tellGuardian('childOnHold')],
  },
  birthDateSettled: {
    sets: ({ birthDate, account, now }) => ({
      birthDate,
      ageMismatchAt: null,
      bandReviewOn: daysAfter(dayIn(account.city.timeZone, now), 1),
    }),
    effects: [mail('birthDate')],
    leadsTo: changeOfPool,
  },
  birthday: {
    sets: () => ({ bandReviewOn: null }),
    effects: [],
    leadsTo: changeOfPool,
  },
  cameOfAge: {
    sets: ({ account }) => ({ pool: 'adult', ...withoutGuardian(account) }),
    effects: [...leavePool, tellGuardian('childCameOfAge', toDashboard)],
    leadsTo: changesOfGuardian,
  },
  foundUnderAge: {
    sets: ({ account }) => ({ pool: 'youth', ...withoutGuardian(account) }),
    effects: [...leavePool, signOut],
    leadsTo: changesOfGuardian,
  },
  // `deleteAccount` goes on to erase what the account stored, table by table.
  deleted: {
    sets: ({ now }) => ({ deletedAt: now }),
    effects: [
      endOrganisedEvents,
      ...leavePool,
      wipeOpenApps,
      signOut,
      tellGuardian('childDeleted', toDashboard),
    ],
    leadsTo: changesOfGuardian,
  },
};
