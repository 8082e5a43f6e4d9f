import { grantMembership } from '@server/club/membership/grants';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';
import type { PersonDraft } from '../../dev/demo/addPerson';
import { writeLocalProof, type LocalReceipt } from '../../dev/localProof';
import type { TestServer } from './server';

/** A signed-in adult with a year of the Club. */
export async function addMember(server: TestServer, draft: Partial<PersonDraft> = {}) {
  const user = await server.addUser({ name: 'Mia Member', ...draft });
  await server.act((ctx) => grantMembership(ctx, user.email, 12));
  return { ...user, isMember: true };
}

/** The test store's proof of a new 30-day subscription, unless the receipt says otherwise. */
export function storeProof(server: TestServer, receipt: Partial<LocalReceipt> = {}) {
  const now = server.clock.now();
  return writeLocalProof({
    subscriptionId: randomUUID(),
    plan: 'monthly',
    expiresAt: addDays(now, 30),
    statedAt: now,
    ...receipt,
  });
}
