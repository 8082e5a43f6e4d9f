import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../db/connect';

/** The children of those guardians who have an app open on this process. */
export class GuardedChildren {
  private readonly childrenOf = new Map<string, string[]>();
  readonly guardianOf = new Map<string, string>();

  constructor(
    private readonly db: Database,
    private readonly isConnected: (userId: string) => boolean,
  ) {}

  async load(guardianId: string): Promise<void> {
    const children = await this.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.guardianId, guardianId));
    this.forget(guardianId);
    if (children.length === 0 || !this.isConnected(guardianId)) return;
    this.childrenOf.set(
      guardianId,
      children.map(({ id }) => id),
    );
    for (const { id } of children) this.guardianOf.set(id, guardianId);
  }

  forget(guardianId: string): void {
    for (const id of this.childrenOf.get(guardianId) ?? []) this.guardianOf.delete(id);
    this.childrenOf.delete(guardianId);
  }
}
