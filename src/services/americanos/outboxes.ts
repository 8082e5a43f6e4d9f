/** Every change to an Americano goes through the outbox, so a tap never waits for the server. */
import {
  americanosApi,
  type Americano,
  type AmericanoForm,
  type ChangeForm,
} from '@core/api/americanos';
import { Refusal } from '@core/api/errors';
import { randomUUID } from 'expo-crypto';
import { isOffline, useConnection } from '@/stores/connection';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import { serverQuery } from '../api/serverQuery';
import { outboxFor } from '../outbox/outboxFor';

export type QueuedStart = AmericanoForm & { startedOfflineAt: string };

export interface QueuedChange {
  americanoId: string;
  change: ChangeForm;
}

const START_WAIT_MS = 4000;

/** Before its item leaves the outbox, so that a score never blinks. */
function keepAnswer(americano: Americano): Americano {
  const { queryKey } = serverQuery(americanosApi.get, { params: { id: americano.id } });
  queryClient.setQueryData(queryKey, americano);
  return americano;
}

export const startOutbox = outboxFor('americano', (body: QueuedStart) =>
  call(americanosApi.start, { body }).then(keepAnswer),
);

export const changeOutbox = outboxFor('americano-change', ({ americanoId, change }: QueuedChange) =>
  call(americanosApi.change, { params: { id: americanoId }, body: { change } }).then(keepAnswer),
);

export function sendChange({ id }: Americano, change: ChangeForm): void {
  changeOutbox.add(randomUUID(), { americanoId: id, change });
}

/** Resolves to the id of the one to open, which is another player's if they started first. */
export async function sendStart(body: AmericanoForm): Promise<string> {
  if (!isOffline(useConnection.getState())) {
    try {
      const started = await call(americanosApi.start, { body }, { timeout: START_WAIT_MS });
      return keepAnswer(started).id;
    } catch (error) {
      if (!(error instanceof Refusal && error.isPassing)) throw error;
    }
  }
  startOutbox.add(body.id, { ...body, startedOfflineAt: new Date().toISOString() });
  return body.id;
}
