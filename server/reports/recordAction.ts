import type { Context } from '../context';
import type { ActionContent } from './actionKinds';
import { operatorActions } from './tables';

export type ActionDraft = ActionContent &
  Pick<typeof operatorActions.$inferInsert, 'userId' | 'subjectId' | 'note'>;

/** Every operator's write calls this in its own transaction. A server command has no operator. */
export async function recordAction(
  { db, now }: Pick<Context, 'db' | 'now'>,
  operator: { id: string } | null,
  action: ActionDraft,
): Promise<void> {
  await db.insert(operatorActions).values({ ...action, operatorId: operator?.id, createdAt: now });
}
