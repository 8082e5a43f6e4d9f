import { t } from '@core/language';
import { useShallow } from 'zustand/react/shallow';
import { isOffline, useConnection } from '@/stores/connection';
import { putInOutbox, removeFromOutbox, useOutbox, type OutboxItem } from '@/stores/outbox';
import { toast } from '@/stores/prompts';
import { useSession } from '@/stores/session';
import { reasonFor } from '../api/reasonFor';
import type { OutboxSender } from './sendOutbox';

const FORM_WAIT_MS = 4000;

export interface OutboxOf<Payload, Reply> {
  sender: OutboxSender;
  add: (id: string, payload: Payload) => void;
  /**
   * For a form: adds the item and gives the server a moment. Resolves to its reply, or to null if
   * the item still waits. A refusal in that moment rejects, and leaves nothing in the outbox.
   */
  submit: (id: string, payload: Payload) => Promise<Reply | null>;
  /** Those that wait and those that were refused. */
  useItems: () => OutboxItem<Payload>[];
}

/**
 * One kind of thing that can be sent without a connection. List it in `outboxSenders.ts`.
 * `send` may run more than once for an item, so the server must know it again by its id.
 */
export function outboxFor<Payload, Reply = unknown>(
  kind: string,
  send: (payload: Payload, id: string) => Promise<Reply>,
): OutboxOf<Payload, Reply> {
  const forms = new Map<string, { resolve(reply: Reply): void; reject(error: unknown): void }>();

  const sender: OutboxSender = {
    kind,
    async send({ id, payload }) {
      const reply = await send(payload as Payload, id);
      forms.get(id)?.resolve(reply);
    },
    onRefused({ id }, error) {
      const form = forms.get(id);
      if (!form) return toast(t('Not sent. {reason}', { reason: reasonFor(error) }));
      removeFromOutbox(id);
      form.reject(error);
    },
  };

  function add(id: string, payload: Payload): void {
    const ownerId = useSession.getState().ownerId!;
    putInOutbox({ id, kind, ownerId, payload, queuedAt: new Date().toISOString(), refusal: null });
  }

  async function submit(id: string, payload: Payload): Promise<Reply | null> {
    add(id, payload);
    if (isOffline(useConnection.getState())) return null;
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<Reply | null>((resolve, reject) => {
      forms.set(id, { resolve, reject });
      timer = setTimeout(() => resolve(null), FORM_WAIT_MS);
    }).finally(() => {
      clearTimeout(timer);
      forms.delete(id);
    });
  }

  function useItems(): OutboxItem<Payload>[] {
    const ownerId = useSession((session) => session.ownerId);
    return useOutbox(
      useShallow(({ items }) =>
        items.filter((item) => item.kind === kind && item.ownerId === ownerId),
      ),
    ) as OutboxItem<Payload>[];
  }

  return { sender, add, submit, useItems };
}
