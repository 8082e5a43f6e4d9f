/** Takes the score to the log or the fixture. A match that stops early is first asked how it ended. */
import { t } from '@core/language';
import { claimOf, SIDES, type LiveScore, type ScoreClaim } from '@core/scoring';
import bandage from '@iconify-icons/mdi/bandage';
import flagCheckered from '@iconify-icons/mdi/flag-checkered';
import timerSand from '@iconify-icons/mdi/timer-sand';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { changeBoard } from '@/services/scoreboard/board';
import { namesOn } from '@/services/scoreboard/players';
import { formatSets } from '@/services/scoreboard/words';
import type { Scoreboard } from '@/stores/scoreboard';
import { Action, ItemRow, Panel, Sheet, type Icon } from '../common';

interface Props {
  board: Scoreboard;
  score: LiveScore;
  grow: boolean;
}

export default function EndMatchAction({ board, score, grow }: Props): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const { match, rules } = board;
  const completed = claimOf(rules, score);

  function handOver(result: ScoreClaim): void {
    setOpen(false);
    changeBoard(() => ({ result }));
    if (match.endsIn === 'log') return navigation.navigate('ScoreboardLog');
    const params = { id: match.tournamentId, no: String(match.no), enter: '1' };
    navigation.dispatch(StackActions.popTo('Fixture', params));
  }

  if (score.winner && completed) {
    const label = match.endsIn === 'log' ? t('Log match') : t('Enter the result');
    return <Action grow={grow} label={label} onPress={() => handOver(completed)} />;
  }

  const ending = (icon: Icon, title: string, claim: ScoreClaim | null): ReactNode =>
    claim && (
      <ItemRow key={claim.gaveUp} icon={icon} title={title} onPress={() => handOver(claim)} />
    );
  return (
    <>
      <Action
        grow={grow}
        kind="outline"
        label={t('End match')}
        disabled={board.pointWinners.length === 0}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={t('End the match at {score}?', { score: formatSets(board) })}
        isOpen={isOpen}
        onClose={() => setOpen(false)}
      >
        <Panel tight>
          {ending(flagCheckered, t('That was the whole match'), completed)}
          {match.endsIn === 'log' &&
            ending(timerSand, t('Time ran out'), claimOf(rules, score, 'unfinished'))}
          {SIDES.map((side) =>
            ending(
              bandage,
              t('Retired: {name}', { name: namesOn(board)[side] }),
              claimOf(rules, score, 'retired', side),
            ),
          )}
        </Panel>
      </Sheet>
    </>
  );
}
