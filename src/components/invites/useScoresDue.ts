import type { Invite } from '@core/api/invites';
import { scheduleApi } from '@core/api/schedule';
import { isScoreDue } from '@core/schedule';
import { useServerData } from '@/hooks';

/** Latest first. The device's clock decides, so that the question also comes on a court without a signal. */
export function useScoresDue(now: Date): Invite[] {
  const unscored = useServerData(scheduleApi.unscored, {}).data?.items ?? [];
  return unscored.filter((match) => isScoreDue(match, now));
}
