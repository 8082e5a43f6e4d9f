import type { ServerFrame } from '@core/api/live';
import { isOutdatedBy } from '@core/api/topics';
import { updatesApi } from '@core/api/tournamentUpdates';
import {
  catchUp,
  withResultFrame,
  type HeldTournament,
} from '@core/tournament/following/heldTournament';

/** An app with an event on screen. It decides when to ask as `cacheResult` and `reload` do. */
export async function startWatcher(ask: Parameters<typeof catchUp>[1]) {
  let held: HeldTournament = await catchUp(undefined, ask);
  let asking: Promise<void> | null = null;
  let isOutdated = false;

  async function askUntilFresh() {
    while (isOutdated) {
      isOutdated = false;
      held = await catchUp(held, ask);
    }
    asking = null;
  }

  function reload() {
    isOutdated = true;
    return (asking ??= askUntilFresh());
  }

  return {
    held: () => held,
    reload,
    /** Settles once it has asked for whatever the frame calls for. */
    async take(frame: ServerFrame) {
      if (frame.type === 'changed' && isOutdatedBy(frame.topics, updatesApi.get.topics))
        return reload();
      if (frame.type !== 'result' || frame.tournamentId !== held.id) return;
      const next = !asking && withResultFrame(held, frame);
      if (next) held = next;
      else await reload();
    },
  };
}
