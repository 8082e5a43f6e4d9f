/** A member's own workout, steps and sleep, on the page of a match. */
import { healthApi } from '@core/api/club/health';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { formatMinutes } from '@/services/format/club';
import { Column, Heading, StatTiles, AppText } from '../common';

interface Props {
  matchId: string;
}

export default function MatchHealth({ matchId }: Props): ReactNode {
  const { isMember } = useAccount();
  const totals = useServerData(
    healthApi.ofMatch,
    { params: { id: matchId } },
    { enabled: isMember },
  ).data?.day;
  if (!isMember || !totals) return null;

  const linked = totals.matches.find(({ id }) => id === matchId);
  const workout = totals.workouts.find((_, index) => index === linked?.workoutIndex);
  const { steps } = workout ?? totals;
  return (
    <>
      <Column>
        <Heading>Your health that day</Heading>
        <AppText tone="muted">Only you see this.</AppText>
      </Column>
      <StatTiles
        stats={[
          { label: 'On court', value: workout ? formatMinutes(workout.minutes) : '–' },
          {
            label: workout ? 'Match steps' : 'Day’s steps',
            value: steps > 0 ? steps.toLocaleString() : '–',
          },
          {
            label: 'Sleep before',
            value: totals.sleepMinutes > 0 ? formatMinutes(totals.sleepMinutes) : '–',
          },
        ]}
      />
    </>
  );
}
