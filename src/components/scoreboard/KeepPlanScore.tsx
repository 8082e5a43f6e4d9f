/** The way to the scoreboard for the players of a plan that is near or under way. */
import type { Invite } from '@core/api/invites';
import { inviteStatus } from '@core/invites';
import { isImminent } from '@core/schedule';
import type { ReactNode } from 'react';
import { useHasUnsentResult } from '@/hooks/invites/useScoresDue';
import { useTournament } from '@/hooks/tournaments/useTournament';
import { scoredPlan } from '@/services/scoreboard/scoredMatch';
import { drawViewOf } from '@/services/tournaments/drawView';
import KeepFixtureScore from './KeepFixtureScore';
import KeepScoreRow from './KeepScoreRow';

interface Props {
  invite: Invite;
  now: Date;
}

/** Its sets, and where its result goes, are the event's to say. */
function PlannedFixture({ tournamentId, no }: NonNullable<Invite['fixture']>): ReactNode {
  const event = useTournament(tournamentId).data;
  const fixture = drawViewOf(event).fixtures[no];
  return event && fixture && <KeepFixtureScore event={event} fixture={fixture} />;
}

export default function KeepPlanScore({ invite, now }: Props): ReactNode {
  const hasUnsentResult = useHasUnsentResult();
  const amPlaying = invite.me?.answer === 'accepted' && inviteStatus(invite, now) === 'accepted';
  if (!amPlaying || !isImminent(invite, now) || invite.hasResult || hasUnsentResult(invite))
    return null;
  if (invite.fixture) return <PlannedFixture {...invite.fixture} />;
  return <KeepScoreRow match={scoredPlan(invite)} />;
}
