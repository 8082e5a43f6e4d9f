/** The next times at which everyone is usually free, one tap each. */
import { invitesApi, type MatchCity } from '@core/api/invites';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { formatWhen } from '@/services/format';
import { ChipChoices, Column, AppText } from '../../common';

interface Props {
  playerIds: string[];
  city: MatchCity;
  value: string | undefined;
  onPick: (instant: string) => void;
}

export default function SuggestedTimes({ playerIds, city, value, onPick }: Props): ReactNode {
  const times = useServerData(invitesApi.suggestions, { query: { playerIds, cityId: city.id } })
    .data?.items;
  if (!times) return null;
  if (times.length === 0) {
    return (
      playerIds.length > 0 && (
        <AppText tone="muted">{t('There’s no shared time to suggest. Pick one.')}</AppText>
      )
    );
  }
  const label = t(
    '{others, plural, =0 {You’re usually free} one {You’re both free} other {You’re all free}}',
    { others: playerIds.length },
  );
  return (
    <Column>
      <AppText variant="labelLarge" tone="muted" aria-hidden>
        {label}
      </AppText>
      <ChipChoices
        inline
        toEdges
        label={label}
        options={times.map((time) => ({ value: time, label: formatWhen(time, city.timeZone) }))}
        value={value}
        onChange={onPick}
      />
    </Column>
  );
}
