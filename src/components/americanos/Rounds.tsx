/** The round being played, with arrows to the earlier ones. */
import type { Americano } from '@core/api/americanos';
import { listAll, t } from '@core/language';
import { canRedraw, isOver, isScored, planRedraw } from '@core/tournament/americano';
import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import shuffle from '@iconify-icons/mdi/shuffle-variant';
import { useState, type ReactNode } from 'react';
import { namesOf } from '@/services/americanos/names';
import { sendChange } from '@/services/americanos/outboxes';
import { ask } from '@/stores/prompts';
import { AppText, IconAction, ItemRow, Panel, Row } from '../common';
import CourtCard from './CourtCard';
import PointsPad, { type ScoredSide } from './PointsPad';

interface Props {
  americano: Americano;
}

const redrawQuestion = () => ({
  title: t('Draw this round again?'),
  message: t('Everyone gets new pairs, even those who have begun to play.'),
  confirmLabel: t('Draw again'),
});

export default function Rounds({ americano }: Props): ReactNode {
  const { rounds, roundCount, mayChange } = americano;
  const latest = rounds.length - 1;
  // A new round brings everyone to it, whichever they were looking at.
  const [turned, setTurned] = useState({ from: latest, to: latest });
  const round = turned.from === latest ? turned.to : latest;
  const turnTo = (to: number): void => setTurned({ from: latest, to });
  const [scoring, setScoring] = useState<ScoredSide | null>(null);

  const { matches, sittingOut } = rounds[round];
  const isPlaying = mayChange && round === latest && !isOver(americano);
  const unscored = rounds.slice(0, -1).findIndex((earlier) => !earlier.matches.every(isScored));

  async function redraw(): Promise<void> {
    if (await ask(redrawQuestion()))
      sendChange(americano, { kind: 'redraw', round, matches: planRedraw(americano) });
  }

  return (
    <>
      <Row>
        <IconAction
          icon={chevronLeft}
          label={t('Earlier round')}
          disabled={round === 0}
          onPress={() => turnTo(round - 1)}
        />
        <AppText variant="titleLarge" role="heading" aria-level={2} aria-live="polite" centred grow>
          {t('Round {number} of {count}', { number: round + 1, count: roundCount })}
        </AppText>
        <IconAction
          icon={chevronRight}
          label={t('Later round')}
          disabled={round === latest}
          onPress={() => turnTo(round + 1)}
        />
      </Row>
      {matches.map((match, court) => (
        <CourtCard
          key={court}
          americano={americano}
          match={match}
          court={court}
          onScore={(side) => setScoring({ round, match, side })}
        />
      ))}
      {sittingOut.length > 0 && (
        <AppText tone="muted" centred>
          {t('Sitting out: {names}', { names: listAll(namesOf(americano, sittingOut)) })}
        </AppText>
      )}
      {isPlaying && canRedraw(americano) && (
        <Panel tight>
          <ItemRow
            icon={shuffle}
            title={t('Draw this round again')}
            detail={t('Otherwise the new players or courts count from the next round.')}
            end={null}
            onPress={redraw}
          />
        </Panel>
      )}
      {isPlaying && unscored >= 0 && (
        <Panel tight>
          <ItemRow
            icon={alertCircle}
            title={t('Round {number} lacks a score', { number: unscored + 1 })}
            onPress={() => turnTo(unscored)}
          />
        </Panel>
      )}
      {scoring && <PointsPad americano={americano} {...scoring} onClose={() => setScoring(null)} />}
    </>
  );
}
