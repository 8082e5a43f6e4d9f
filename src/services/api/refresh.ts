/** Reloads what a change outdates: at once where it is in view, and elsewhere when it comes back. */
import { EVERYTHING, isOutdatedBy, type Topics } from '@core/api/topics';
import type { QueryFilters } from '@tanstack/react-query';
import { queryClient } from './cache';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topics };
  }
}

const WRITES_REMEMBERED = 50;

let ownWrites: { requestId: string; hasReloaded: Promise<boolean> }[] = [];
let lastReload: Promise<void> = Promise.resolve();

/** A query that names no topics may show anything. */
export function outdatedBy(changed: Topics): QueryFilters {
  return { predicate: ({ meta }) => isOutdatedBy(changed, meta?.topics ?? changed) };
}

export async function refreshServerData(changed: Topics = EVERYTHING): Promise<void> {
  // An answer that is already on its way may be older than the change.
  await queryClient.cancelQueries(outdatedBy(changed));
  await queryClient.invalidateQueries(outdatedBy(changed));
}

/** Every write passes through here, so no caller has to ask for a reload. */
export function reloadAfter(write: Promise<unknown>, topics: Topics, requestId: string): void {
  const hasReloaded = write.then(
    () => {
      lastReload = refreshServerData(topics);
      return true;
    },
    () => false,
  );
  ownWrites = [{ requestId, hasReloaded }, ...ownWrites].slice(0, WRITES_REMEMBERED);
}

/** Settles once the screen shows what the last write changed. */
export function untilReloaded(): Promise<void> {
  return lastReload;
}

/** Whether this app made that write and got its answer, so that the server's word of it is no news. */
export async function isReloadedFor(requestId: string | undefined): Promise<boolean> {
  return ownWrites.find((write) => write.requestId === requestId)?.hasReloaded ?? false;
}
