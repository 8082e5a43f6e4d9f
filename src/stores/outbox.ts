/** What the user has sent and the server hasn't taken yet. It stays on the device until then. */
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { inEveryTab } from './inEveryTab';
import { onDevice } from './persisted';
import { useSession } from './session';

export interface OutboxItem<Payload = unknown> {
  /** Made on the device, so that the server knows a repeat when it sees one. */
  id: string;
  kind: string;
  ownerId: string;
  payload: Payload;
  queuedAt: string;
  /** The server's reason for saying no; null while the item waits. */
  refusal: string | null;
  /** The field that the refusal is about. */
  refusedField?: string;
}

interface Outbox {
  /** Oldest first. */
  items: OutboxItem[];
}

export const useOutbox = create<Outbox>()(
  persist((): Outbox => ({ items: [] }), {
    ...onDevice<Outbox>('outbox'),
    // Something may be sent before the device has been read.
    merge: (kept, { items }) => ({ items: [...((kept as Outbox)?.items ?? []), ...items] }),
  }),
);

/** Adds an item at the end, in place of any with its id. */
export const putInOutbox = inEveryTab('outbox-put', (item: OutboxItem) =>
  useOutbox.setState(({ items }) => ({
    items: [...items.filter(({ id }) => id !== item.id), item],
  })),
);

export const removeFromOutbox = inEveryTab('outbox-remove', (itemId: string) =>
  useOutbox.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) })),
);

export function sendAgain(item: OutboxItem): void {
  putInOutbox({ ...item, refusal: null });
}

export function unsentBy(ownerId: string | null): OutboxItem[] {
  return useOutbox.getState().items.filter((item) => item.ownerId === ownerId);
}

// Only their own signing out erases a user's items. While another account is in, they wait unseen.
useSession.subscribe(({ ownerId }, before) => {
  if (ownerId === null) for (const { id } of unsentBy(before.ownerId)) removeFromOutbox(id);
});
