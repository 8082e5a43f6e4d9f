/** My next step, whom to invite for it, my rival and my story. */
import { careerApi, type CareerRanking } from '@core/api/club/career';
import { classForPoints, contestName, pointsForWin } from '@core/ranking';
import { useState, type ReactNode } from 'react';
import NextStepBanner from '@/components/club/career/NextStepBanner';
import RivalPanel from '@/components/club/career/RivalPanel';
import StoryPanels from '@/components/club/career/StoryPanels';
import InviteeTile from '@/components/club/InviteeTile';
import { ChipChoices, DetailFrame, Heading, Tag } from '@/components/common';
import { useAccount, useServerData } from '@/hooks';

export default function CareerScreen(): ReactNode {
  const { city } = useAccount();
  const [query, setQuery] = useState<Partial<CareerRanking>>({});
  return (
    <DetailFrame
      title="Career"
      source={useServerData(careerApi.get, { query }, { keepPrevious: true })}
    >
      {(career) => (
        <>
          {career.rankings.length > 1 && (
            <ChipChoices
              inline
              label="Ranking"
              options={career.rankings.map((ranking, value) => ({
                value,
                label: contestName(ranking),
              }))}
              value={career.rankings.map(contestName).indexOf(contestName(career))}
              onChange={(index) => setQuery(career.rankings[index])}
            />
          )}
          <NextStepBanner career={career} />
          {career.worthInviting.length > 0 && <Heading>Whom to invite</Heading>}
          {career.worthInviting.map((player) => (
            <InviteeTile key={player.id} player={player} sport={career.sport} city={city}>
              <Tag label={`Class ${classForPoints(player.points)}`} />
              {/* In doubles it depends on the partners too. */}
              {career.discipline === 'singles' && (
                <Tag
                  tone="mint"
                  label={`+${pointsForWin(classForPoints(career.points), classForPoints(player.points))} for a win`}
                />
              )}
            </InviteeTile>
          ))}
          <RivalPanel rival={career.rival} />
          <StoryPanels career={career} />
        </>
      )}
    </DetailFrame>
  );
}
