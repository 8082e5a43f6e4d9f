import type { Invite } from '@core/api/invites';
import { scheduleApi } from '@core/api/schedule';
import { isScoreDue } from '@core/schedule';
import { dayIn } from '@core/time';
import { useServerData } from '..';
import type { ReadyMatch } from '@/services/matches/matchDraft';
import { matchOutbox } from '@/services/matches/matchOutbox';

function isResultOf({ id: inviteId, city, startsAt, others }: Invite, result: ReadyMatch): boolean {
  if (result.inviteId) return result.inviteId === inviteId;
  const playerIds = [...result.opponents, result.partner].map((player) => player?.id);
  return (
    result.playedOn === dayIn(city.timeZone, startsAt) &&
    others.some(({ id }) => id && playerIds.includes(id))
  );
}

/** A test for whether a match's result waits on this device to be sent. */
export function useHasUnsentResult(): (invite: Invite) => boolean {
  const unsent = matchOutbox.useItems();
  return (invite) => unsent.some(({ payload }) => isResultOf(invite, payload));
}

/** Latest first. The device decides, so that the question comes and goes on a court without a signal too. */
export function useScoresDue(now: Date): Invite[] {
  const unscored = useServerData(scheduleApi.unscored, {}).data?.items ?? [];
  const hasUnsentResult = useHasUnsentResult();
  return unscored.filter((match) => isScoreDue(match, now) && !hasUnsentResult(match));
}
