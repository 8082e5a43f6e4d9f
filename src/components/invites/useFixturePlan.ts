import type { Invite } from '@core/api/invites';
import { fixturePlansApi } from '@core/api/schedule';
import type { Tournament } from '@core/api/tournamentShapes';
import type { FixtureView } from '@core/tournament';
import { useAccount, useServerData } from '@/hooks';
import { opponentsToArrangeWith } from '@/services/invites/opponentsToArrangeWith';

export interface FixturePlan {
  /** None unless it is a league fixture that I have still to play. */
  opponents: ReturnType<typeof opponentsToArrangeWith>;
  plan: Invite | null;
  agreedStart: string | null;
  isLoading: boolean;
}

export function useFixturePlan(event?: Tournament, fixture?: FixtureView): FixturePlan {
  const account = useAccount();
  const opponents = event && fixture ? opponentsToArrangeWith(account.id, event, fixture) : [];
  const enabled = opponents.length > 0;
  const params = { id: event?.id ?? '', no: fixture?.no ?? 0 };
  const { data, isLoading } = useServerData(fixturePlansApi.get, { params }, { enabled });
  const plan = (enabled && data?.plan) || null;
  const agreedStart = plan?.status === 'accepted' ? plan.startsAt : null;
  return { opponents, plan, agreedStart, isLoading };
}
