import type { Pool } from '../age';
import { t, translatedTable } from '../language';
import { notFound, Refusal } from './errors';

export const STANDINGS = [
  'active',
  'awaiting_guardian',
  'revoked',
  'age_mismatch',
  'suspended',
  'deleted',
] as const;
export type Standing = (typeof STANDINGS)[number];

/**
 * Who may call a route or open a screen. `account` is anyone signed in, blocked or not;
 * `active` and every level after it need an account in good standing.
 */
export type Access = 'public' | 'account' | 'active' | 'player' | 'adult' | 'member' | 'operator';

export interface Entitlements {
  standing: Standing;
  pool: Pool;
  isPlayer: boolean;
  isMember: boolean;
  isOperator: boolean;
}

const BLOCKED_REASONS = translatedTable<Record<Exclude<Standing, 'active'>, string>>(() => ({
  awaiting_guardian: t('Your guardian hasn’t approved this account yet.'),
  revoked: t('Your guardian has paused this account.'),
  age_mismatch: t('Your birth date doesn’t match the age on your store account.'),
  suspended: t('This account is suspended.'),
  deleted: t('This account was deleted.'),
}));

export function accountBlocked(standing: Exclude<Standing, 'active'>): Refusal {
  return new Refusal('account_blocked', BLOCKED_REASONS[standing]);
}

/** Why this caller is turned away, or null when they may pass. */
export function accessRefusal(access: Access, caller: Entitlements | null): Refusal | null {
  if (access === 'public') return null;
  if (!caller) return new Refusal('signed_out', t('Sign in to continue.'));
  if (access === 'account') return null;
  if (caller.standing !== 'active') return accountBlocked(caller.standing);

  switch (access) {
    case 'active':
      return null;
    case 'player':
      return caller.isPlayer
        ? null
        : new Refusal('forbidden', t('Add a sport to your profile to play.'));
    case 'adult':
      return caller.pool === 'adult'
        ? null
        : new Refusal('forbidden', t('This is for adults only.'));
    case 'member':
      if (caller.pool !== 'adult') return notFound('page');
      return caller.isMember ? null : new Refusal('members_only', t('This is for Club members.'));
    case 'operator':
      return caller.isOperator ? null : notFound('page');
  }
}
