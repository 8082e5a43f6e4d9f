/** An Americano as it will be once the outbox is empty. */
import type { Americano, AmericanoPlayer, ChangeForm, NewPlayer } from '@core/api/americanos';
import { Refusal } from '@core/api/errors';
import { changeAmericano, startAmericano } from '@core/tournament/americano';
import type { QueuedStart } from './outboxes';

export function toPlayer({ id, name, userId }: NewPlayer): AmericanoPlayer {
  return { id, hasLeft: false, person: { id: userId, name, photoId: null, isGuest: !userId } };
}

export function startedOffline(form: QueuedStart): Americano {
  return {
    ...startAmericano(form, form.players.map(toPlayer), form.firstRound),
    id: form.id,
    gameId: form.gameId,
    sport: form.sport,
    startedAt: form.startedOfflineAt,
    isStarter: true,
    mayChange: true,
    mayDelete: true,
    publicUrl: null,
  };
}

/** One that no longer fits is left out here. The server will refuse it, and the screen then says why. */
export function withChange(americano: Americano, change: ChangeForm): Americano {
  try {
    return changeAmericano(
      americano,
      change.kind === 'join' ? { ...change, player: toPlayer(change.player) } : change,
    );
  } catch (error) {
    if (error instanceof Refusal) return americano;
    throw error;
  }
}
