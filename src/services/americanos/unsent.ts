/** An Americano as it will be once the outbox is empty. */
import type { Americano, AmericanoPlayer, ChangeForm, NewPlayer } from '@core/api/americanos';
import { Refusal } from '@core/api/errors';
import { changeAmericano, findMatch, startAmericano } from '@core/tournament/americano';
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

function asReplacement(americano: Americano, change: ChangeForm): ChangeForm {
  if (change.kind === 'score')
    return { ...change, seenScore: findMatch(americano, change)?.score ?? null };
  if (change.kind === 'round' && change.round < americano.rounds.length)
    return { ...change, kind: 'redraw' };
  return change;
}

/** A refused change, made to replace what its sender has now seen. Null if it would be refused again. */
export function overStored(americano: Americano, refused: ChangeForm): ChangeForm | null {
  const change = asReplacement(americano, refused);
  return withChange(americano, change) === americano ? null : change;
}
