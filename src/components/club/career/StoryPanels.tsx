/** The story so far: classes reached and titles by date, then the best wins. */
import type { Career } from '@core/api/club/career';
import { listAll, t } from '@core/language';
import { classForPoints } from '@core/ranking';
import { writeScore } from '@core/scoring';
import flag from '@iconify-icons/mdi/flag-checkered';
import stairsUp from '@iconify-icons/mdi/stairs-up';
import trophy from '@iconify-icons/mdi/trophy-outline';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { dotted, formatDay } from '@/services/format';
import { Column, ItemRow, Panel, Tag, AppText } from '../../common';

interface Props {
  career: Career;
}

export default function StoryPanels({
  career: { classesReached, titles, bestWins },
}: Props): ReactNode {
  const navigation = useNavigation();
  const steps = classesReached.map(({ rankClass, day }) =>
    rankClass === classForPoints(0)
      ? { day, icon: flag, title: t('First ranked match') }
      : { day, icon: stairsUp, title: t('Reached Class {rankClass}', { rankClass }) },
  );
  const titlesWon = titles.map(({ id, name, endDay }) => ({
    day: endDay,
    icon: trophy,
    title: t('Won {tournament}', { tournament: name }),
    onPress: () => navigation.navigate('Tournament', { id }),
  }));
  const milestones = sortBy([...steps, ...titlesWon], ['day']).reverse();
  return (
    <>
      <Panel title={t('The story so far')}>
        {milestones.length === 0 && (
          <AppText tone="muted">{t('It starts with your first confirmed match.')}</AppText>
        )}
        {milestones.map(({ day, ...milestone }, index) => (
          <ItemRow key={index} {...milestone} detail={formatDay(day)} />
        ))}
      </Panel>
      {bestWins.length > 0 && (
        <Panel title={t('Best wins')}>
          <Column>
            {bestWins.map(({ id, opponents, score, playedOn, opposingClass }) => (
              <ItemRow
                key={id}
                title={listAll(opponents.map(({ name }) => name))}
                detail={dotted(writeScore(score), formatDay(playedOn))}
                end={
                  <Tag tone="mint" label={t('Class {rankClass}', { rankClass: opposingClass })} />
                }
                onPress={() => navigation.navigate('Match', { id })}
              />
            ))}
          </Column>
        </Panel>
      )}
    </>
  );
}
