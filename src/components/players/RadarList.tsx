/** The players who suit me best, each with the reasons why. */
import { playersApi } from '@core/api/players';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { useCallback, type ReactNode } from 'react';
import { useAccount, useServerList } from '@/hooks';
import { useTownFilter } from '@/hooks/cities/useTownFilter';
import type { ItemOf } from '@/hooks/useServerData';
import { useShownContest } from '@/hooks/useShownContest';
import TownFilter from '../cities/TownFilter';
import { AppText, ChipChoices, FilterSheet, ListControls, ListFrame, optionsFrom } from '../common';
import type { PlayerListProps } from './listProps';
import PartnerTile from './PartnerTile';
import ScoreRing from './ScoreRing';
import { useEmptyCity } from '@/hooks/players/useEmptyCity';

const REASONS_SHOWN = 3;

export default function RadarList({ views, picked, onPick }: PlayerListProps): ReactNode {
  const { sports } = useAccount();
  const sport = sports.find((own) => own === picked) ?? sports[0];
  useShownContest({ sport });
  const town = useTownFilter();
  const emptyCity = useEmptyCity(sport);

  function reset(): void {
    onPick(sports[0]);
    town.onChange(undefined);
  }

  const renderPlayer = useCallback(
    (player: ItemOf<typeof playersApi.radar>) => (
      <PartnerTile
        player={player}
        sport={sport}
        besideName={
          sport !== sports[0] && (
            <AppText variant="bodySmall" tone="muted">
              {SPORT_NAMES[sport]}
            </AppText>
          )
        }
        end={<ScoreRing score={player.score} />}
        tags={player.reasons.slice(0, REASONS_SHOWN).map(({ text }) => text)}
      />
    ),
    [sport, sports],
  );

  return (
    <ListFrame
      source={useServerList(playersApi.radar, { query: { sport, onlyMyTown: town.onlyMyTown } })}
      keyOf={({ id }) => id}
      empty={town.empty ?? emptyCity}
      header={
        <ListControls
          views={views}
          filters={
            <FilterSheet
              values={[sport !== sports[0], town.onlyMyTown]}
              doneLabel={t('Show players')}
              onReset={reset}
            >
              {sports.length > 1 && (
                <ChipChoices
                  label={t('Sport')}
                  options={optionsFrom(SPORT_NAMES, sports)}
                  value={sport}
                  onChange={onPick}
                />
              )}
              <TownFilter {...town} />
            </FilterSheet>
          }
        />
      }
      renderItem={renderPlayer}
    />
  );
}
