/** A member's own workout, steps and sleep, on the page of a match. */
import { healthApi } from '@core/api/club/health';
import { currentLocale, t } from '@core/language';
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
        <Heading>{t('Your health that day')}</Heading>
        <AppText tone="muted">{t('Only you see this.')}</AppText>
      </Column>
      <StatTiles
        stats={[
          { label: t('On court'), value: workout ? formatMinutes(workout.minutes) : '–' },
          {
            label: workout ? t('Match steps') : t('Day’s steps'),
            value: steps > 0 ? steps.toLocaleString(currentLocale()) : '–',
          },
          {
            label: t('Sleep before'),
            value: totals.sleepMinutes > 0 ? formatMinutes(totals.sleepMinutes) : '–',
          },
        ]}
      />
    </>
  );
}
