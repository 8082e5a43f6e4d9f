/** My next step, whom to invite for it, my rival and my story. */
import { careerApi, type Career, type CareerRanking } from '@core/api/club/career';
import { t } from '@core/language';
import { classForPoints, contestName, pointsForWin } from '@core/ranking';
import type { ReactNode } from 'react';
import NextStepBanner from '@/components/club/career/NextStepBanner';
import RivalPanel from '@/components/club/career/RivalPanel';
import StoryPanels from '@/components/club/career/StoryPanels';
import InviteeTile from '@/components/club/InviteeTile';
import { ChipChoices, DetailFrame, Heading, Tag, Waiting } from '@/components/common';
import { useAccount, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { carriedContest } from '@/services/invites/carriedContest';

const isSameRanking =
  (a: CareerRanking) =>
  (b: CareerRanking): boolean =>
    a.sport === b.sport && a.discipline === b.discipline;

function CareerInRanking({ career }: { career: Career }): ReactNode {
  const { city } = useAccount();
  return (
    <>
      <NextStepBanner career={career} />
      {career.worthInviting.length > 0 && <Heading>{t('Whom to invite')}</Heading>}
      {career.worthInviting.map((player) => (
        <InviteeTile
          key={player.id}
          player={player}
          sport={career.sport}
          discipline={career.discipline}
          city={city}
        >
          <Tag label={t('Class {rankClass}', { rankClass: classForPoints(player.points) })} />
          {/* In doubles it depends on the partners too. */}
          {career.discipline === 'singles' && (
            <Tag
              tone="mint"
              label={t('+{points} for a win', {
                points: pointsForWin(classForPoints(career.points), classForPoints(player.points)),
              })}
            />
          )}
        </InviteeTile>
      ))}
      <RivalPanel career={career} />
      <StoryPanels career={career} />
    </>
  );
}

export default function CareerScreen({ route, navigation }: ScreenProps<'Career'>): ReactNode {
  const query = carriedContest(route.params);
  const chosen = useServerData(careerApi.get, { query });
  // The usual ranking's answer keeps the chips in place while another's loads.
  return (
    <DetailFrame title={t('Career')} source={useServerData(careerApi.get, { query: {} })}>
      {({ rankings, ...usual }) => (
        <>
          {rankings.length > 1 && (
            <ChipChoices
              inline
              label={t('Ranking')}
              options={rankings.map((ranking, value) => ({ value, label: contestName(ranking) }))}
              value={rankings.findIndex(isSameRanking(chosen.data ?? { ...usual, ...query }))}
              onChange={(index) => navigation.setParams(rankings[index])}
            />
          )}
          {chosen.data ? <CareerInRanking career={chosen.data} /> : <Waiting source={chosen} />}
        </>
      )}
    </DetailFrame>
  );
}
