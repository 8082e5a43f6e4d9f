/** Narrows the history to one opponent or one sport. */
import { matchesApi } from '@core/api/matches';
import type { HistoryFilter } from '@core/api/matchHistory';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { callName } from '@core/text';
import accountSearch from '@iconify-icons/mdi/account-search';
import close from '@iconify-icons/mdi/close';
import { useState, type ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { ChipChoices, ChoiceChip, Column, optionsFrom, Row } from '../../common';
import PlayerPicker from '../../players/PlayerPicker';

interface Props {
  filter: HistoryFilter;
  onChange: (changes: HistoryFilter) => void;
}

export default function HistoryFilters({
  filter: { sport, opponentId },
  onChange,
}: Props): ReactNode {
  const { sports } = useAccount();
  const [isPicking, setPicking] = useState(false);
  const usual =
    useServerData(matchesApi.usualPlayers, {}, { enabled: isPicking }).data?.items ?? [];
  const opponent = useServerData(
    matchesApi.prefill,
    { query: { playerIds: opponentId ? [opponentId] : [] } },
    { enabled: Boolean(opponentId) },
  ).data?.people[0];
  return (
    <Row>
      {opponentId ? (
        <ChoiceChip
          selected
          role="checkbox"
          icon={close}
          label={opponent ? t('vs {name}', { name: callName(opponent) }) : t('Opponent')}
          onPress={() => onChange({ opponentId: undefined })}
        />
      ) : (
        <ChoiceChip icon={accountSearch} label={t('Opponent')} onPress={() => setPicking(true)} />
      )}
      <Column grow>
        <ChipChoices
          inline
          label={t('Sport')}
          options={[{ value: null, label: t('sports::All') }, ...optionsFrom(SPORT_NAMES)]}
          value={sport ?? null}
          onChange={(chosen) => onChange({ sport: chosen ?? undefined })}
        />
      </Column>
      <PlayerPicker
        title={t('Matches against')}
        isOpen={isPicking}
        onClose={() => setPicking(false)}
        sport={sport ?? sports[0]}
        suggestions={{
          title: t('Recent players and contacts'),
          people: usual.filter(({ id }) => id),
        }}
        onPick={({ id }) => onChange({ opponentId: id ?? undefined })}
      />
    </Row>
  );
}
