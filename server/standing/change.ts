import type { Day } from '@core/time';
import type { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';

type WithGuardian = { guardian: Pick<Viewer, 'id' | 'email'> };

/** Everything that can happen to an account's standing or age, and what each needs to know. */
export interface ChangeDetails {
  approved: WithGuardian;
  /** A request that the guardian turned down, where `revoked` takes back an approval. */
  refused: WithGuardian;
  revoked: unknown;
  guardianLeft: unknown;
  guardianReturned: WithGuardian;
  suspended: unknown;
  restored: unknown;
  /** By the store's age check. */
  held: unknown;
  birthDateSettled: { birthDate: Day };
  birthday: unknown;
  cameOfAge: unknown;
  foundUnderAge: unknown;
  deleted: unknown;
}

export type ChangeKind = keyof ChangeDetails;

export type AccountChange<Kind extends ChangeKind = ChangeKind> = {
  [Each in Kind]: { kind: Each } & ChangeDetails[Each];
}[Kind];

/** A change that another one makes due, to the same account or a child's. */
export type DueChange = [userId: string, change: AccountChange];

export type LockedAccount = Viewer &
  Pick<typeof users.$inferSelect, 'guardianId' | 'guardianStatus' | 'formerGuardianId'>;
