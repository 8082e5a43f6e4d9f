/** What has been typed in each chat and not sent yet. */
import { pickBy } from 'es-toolkit/object/pickBy';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keepForOwner } from './keepForOwner';
import { onDevice } from './persisted';

interface ChatDrafts {
  /** By the other player's id, or the room's. */
  texts: Partial<Record<string, string>>;
}

export const useChatDrafts = create<ChatDrafts>()(
  persist((): ChatDrafts => ({ texts: {} }), onDevice('chat-drafts')),
);

export function saveChatDraft(key: string, text: string): void {
  useChatDrafts.setState(({ texts }) => ({ texts: pickBy({ ...texts, [key]: text }, Boolean) }));
}

keepForOwner(useChatDrafts);
