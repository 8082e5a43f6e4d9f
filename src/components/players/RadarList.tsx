/** The players who suit me best, each with the reasons why. */
import { playersApi } from '@core/api/players';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import type { ReactNode } from 'react';
import { useAccount, useServerList } from '@/hooks';
import { useTownFilter } from '@/hooks/cities/useTownFilter';
import { useShownContest } from '@/hooks/useShownContest';
import TownFilter from '../cities/TownFilter';
import { ChipChoices, ListFrame, optionsFrom, Tag } from '../common';
import type { PlayerListProps } from './listProps';
import PartnerTile from './PartnerTile';
import ScoreRing from './ScoreRing';
import { useEmptyCity } from '@/hooks/players/useEmptyCity';

const REASONS_SHOWN = 3;

export default function RadarList({ header, picked, onPick }: PlayerListProps): ReactNode {
  const { sports } = useAccount();
  const sport = sports.find((own) => own === picked) ?? sports[0];
  useShownContest({ sport });
  const town = useTownFilter();
  const emptyCity = useEmptyCity(sport);
  return (
    <ListFrame
      source={useServerList(playersApi.radar, { query: { sport, onlyMyTown: town.onlyMyTown } })}
      keyOf={({ id }) => id}
      empty={town.empty ?? emptyCity}
      header={
        <>
          {header}
          {sports.length > 1 && (
            <ChipChoices
              inline
              label={t('Sport')}
              options={optionsFrom(SPORT_NAMES, sports)}
              value={sport}
              onChange={onPick}
            />
          )}
          <TownFilter {...town} />
        </>
      }
      renderItem={(player) => (
        <PartnerTile player={player} sport={sport} end={<ScoreRing score={player.score} />}>
          {player.reasons.slice(0, REASONS_SHOWN).map(({ part, text }) => (
            <Tag key={part} label={text} />
          ))}
        </PartnerTile>
      )}
    />
  );
}
