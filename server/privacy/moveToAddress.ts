import { and, eq } from 'drizzle-orm';
import { isEmail } from '../accounts/address';
import { isChildOf } from '../accounts/guardianship';
import { users } from '../accounts/tables';
import { loadViewer } from '../accounts/viewer';
import type { Context } from '../context';

/** A guardian's children and waiting requests come along. Only the children learn the new address. */
export async function moveToAddress(ctx: Context, userId: string, address: string): Promise<void> {
  const { db } = ctx;
  const [email, phone] = isEmail(address) ? [address, null] : [null, address];
  await db
    .update(users)
    .set({ askedGuardianId: userId })
    .where(and(eq(users.guardianStatus, 'pending'), isChildOf(await loadViewer(ctx, userId))));
  await db.update(users).set({ guardianEmail: email }).where(eq(users.guardianId, userId));
  await db.update(users).set({ email, phone }).where(eq(users.id, userId));
  ctx.tell([userId], { type: 'changed' });
}
