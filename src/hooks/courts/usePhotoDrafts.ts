/** The editor's photos. Each uploads as soon as it is picked, one at a time. */
import { courtsApi } from '@core/api/courts';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { isEqual } from 'es-toolkit/predicate';
import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { call } from '@/services/api/client';
import { reasonFor } from '@/services/api/reasonFor';
import { shrinkPhoto } from '@/services/device/pickPhotos';

export interface PhotoDraft {
  key: string;
  /** Set once the server has it. */
  photoId?: string;
  previewUri?: string;
  sentShare?: number;
  /** `retry` is there when trying again may help. */
  failure?: { reason: string; retry?: () => void };
}

export interface PhotoDrafts {
  drafts: PhotoDraft[];
  add: (picked: ImagePickerAsset) => void;
  move: (from: number, to: number) => void;
  remove: (key: string) => void;
  /** Waits for the uploads, and refuses if one failed. */
  uploadedIds: () => Promise<string[]>;
}

function createDrafts(photoIds: string[]): StoreApi<PhotoDrafts> {
  let uploads = Promise.resolve();
  return createStore<PhotoDrafts>((set, get) => {
    const amend = (key: string, changes: Partial<PhotoDraft>): void =>
      set({
        drafts: get().drafts.map((draft) => (draft.key === key ? { ...draft, ...changes } : draft)),
      });

    async function send(key: string, picked: ImagePickerAsset): Promise<void> {
      if (!get().drafts.some((draft) => draft.key === key)) return;
      const { uri, base64 } = await shrinkPhoto(picked);
      amend(key, { previewUri: uri });
      const { id } = await call(
        courtsApi.uploadPhoto,
        { body: { base64 } },
        { onUploadProgress: ({ progress }) => amend(key, { sentShare: progress }) },
      );
      amend(key, { photoId: id });
    }

    function queue(key: string, picked: ImagePickerAsset): void {
      amend(key, { failure: undefined, sentShare: 0 });
      uploads = uploads
        .then(() => send(key, picked))
        .catch((error) => {
          const isBadFile = error instanceof Refusal && error.field === 'photo';
          const retry = isBadFile ? undefined : () => queue(key, picked);
          amend(key, { failure: { reason: reasonFor(error), retry } });
        });
    }

    return {
      drafts: photoIds.map((photoId) => ({ key: photoId, photoId })),
      add(picked) {
        const key = randomUUID();
        set({ drafts: [...get().drafts, { key }] });
        queue(key, picked);
      },
      move(from, to) {
        const drafts = [...get().drafts];
        drafts.splice(to, 0, ...drafts.splice(from, 1));
        set({ drafts });
      },
      remove: (key) => set({ drafts: get().drafts.filter((draft) => draft.key !== key) }),
      async uploadedIds() {
        await uploads;
        return get().drafts.map(({ photoId }, index) => {
          if (photoId) return photoId;
          throw new Refusal(
            'invalid',
            t('Photo {number} isn’t uploaded. Retry or remove it.', { number: index + 1 }),
          );
        });
      },
    };
  });
}

export function usePhotoDrafts(savedIds: string[]): PhotoDrafts & { isChanged: boolean } {
  const [store, setStore] = useState(() => createDrafts(savedIds));
  const photos = useStore(store);
  const startedFrom = store.getInitialState().drafts;
  const isChanged = !isEqual(photos.drafts, startedFrom);
  // Untouched, they follow a change made on another device, as the form's fields do.
  if (
    !isChanged &&
    !isEqual(
      startedFrom.map(({ key }) => key),
      savedIds,
    )
  )
    setStore(createDrafts(savedIds));
  return { ...photos, isChanged };
}
