/** The players who suit me best, each with the reasons why. */
import { playersApi } from '@core/api/players';
import { SPORT_NAMES, type Sport } from '@core/profile';
import { useState, type ReactNode } from 'react';
import { useAccount, useServerList } from '@/hooks';
import { ChipChoices, ListFrame, optionsFrom, Tag } from '../common';
import PartnerTile from './PartnerTile';
import ScoreRing from './ScoreRing';
import { useEmptyCity } from './useEmptyCity';

interface Props {
  header: ReactNode;
}

const REASONS_SHOWN = 3;

export default function RadarList({ header }: Props): ReactNode {
  const { sports } = useAccount();
  const [picked, setPicked] = useState<Sport>();
  const sport = sports.find((own) => own === picked) ?? sports[0];
  return (
    <ListFrame
      source={useServerList(playersApi.radar, { query: { sport } })}
      keyOf={({ id }) => id}
      empty={useEmptyCity(sport)}
      header={
        <>
          {header}
          {sports.length > 1 && (
            <ChipChoices
              inline
              label="Sport"
              options={optionsFrom(SPORT_NAMES, sports)}
              value={sport}
              onChange={setPicked}
            />
          )}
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
