/** The way to the scoreboard for a fixture's players and its organiser. */
import type { Tournament } from '@core/api/tournamentShapes';
import type { FixtureView } from '@core/tournament';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { scoredFixture } from '@/services/scoreboard/scoredMatch';
import KeepScoreRow from './KeepScoreRow';

interface Props {
  event: Tournament;
  fixture: FixtureView;
}

export default function KeepFixtureScore({ event, fixture }: Props): ReactNode {
  const match = scoredFixture(useAccount().id, event, fixture);
  return match && <KeepScoreRow match={match} />;
}
