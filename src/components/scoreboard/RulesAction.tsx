/** The rules of the match. Once it has begun, only choices that leave its score alone are offered. */
import { t, translatedTable } from '@core/language';
import {
  BEST_OF,
  DECIDER_NAMES,
  DEUCE_NAMES,
  mostSetsIn,
  SET_FORMAT_NAMES,
  USUAL_RULES,
  type LiveScore,
  type ScoringRules,
} from '@core/scoring';
import tune from '@iconify-icons/mdi/tune-variant';
import { uniq } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { changeRules, mayChangeRules } from '@/services/scoreboard/board';
import {
  giveServeToOtherSide,
  giveServeToPartner,
  namesOn,
  servingPair,
} from '@/services/scoreboard/players';
import { formatBestOf } from '@/services/scoreboard/words';
import type { Scoreboard } from '@/stores/scoreboard';
import {
  Action,
  AppText,
  ChipChoices,
  optionsFrom,
  Sheet,
  SheetActions,
  type Option,
} from '../common';

interface Props {
  board: Scoreboard;
  score: LiveScore;
}

const DEUCE_HINTS = translatedTable((): Record<ScoringRules['deuce'], string> => ({
  advantage: t('From 40-40 it takes two points in a row.'),
  'deciding-point': t('At 40-40 the next point wins the game: the golden point.'),
  'star-point': t('Two advantages are played. At the third deuce the next point wins the game.'),
}));

const TIE_BREAK_ENDS = translatedTable(() => ({
  'first-then-every-four': t('After 1 point, then every 4'),
  'every-six': t('Every 6 points'),
}));

export default function RulesAction({ board, score }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Action kind="quiet" icon={tune} label={t('Rules')} onPress={() => setOpen(true)} />
      <Sheet tall title={t('Rules of this match')} isOpen={isOpen} onClose={close}>
        <RuleChoices board={board} />
        {board.firstServer && !score.winner && <ServerChoices board={board} score={score} />}
        <SheetActions>
          <Action label={t('Done')} onPress={close} />
        </SheetActions>
      </Sheet>
    </>
  );
}

function RuleChoices({ board }: Pick<Props, 'board'>): ReactNode {
  const { match, rules } = board;

  function choices<Rule extends keyof ScoringRules>(
    rule: Rule,
    label: string,
    options: Option<Required<ScoringRules>[Rule]>[],
  ): ReactNode {
    return (
      <ChipChoices<string | number>
        label={label}
        options={options.filter(({ value }) => mayChangeRules(board, { [rule]: value }))}
        value={rules[rule]}
        onChange={(value) => changeRules(board, { [rule]: value })}
      />
    );
  }

  const lengths = BEST_OF.map((value) => ({ value, label: formatBestOf(value) }));
  return (
    <>
      {rules.format !== 'pro' && choices('bestOf', t('Match'), lengths)}
      {choices('format', t('Sets'), optionsFrom(SET_FORMAT_NAMES, match.format && [match.format]))}
      {mostSetsIn(rules) > 1 && choices('decider', t('Deciding set'), optionsFrom(DECIDER_NAMES))}
      {choices('deuce', t('At deuce'), optionsFrom(DEUCE_NAMES))}
      <AppText tone="muted">{DEUCE_HINTS[rules.deuce]}</AppText>
      {USUAL_RULES[match.sport].tieBreakEnds &&
        choices('tieBreakEnds', t('Change ends in a tie-break'), optionsFrom(TIE_BREAK_ENDS))}
    </>
  );
}

function ServerChoices({ board, score }: Props): ReactNode {
  const pair = servingPair(board);
  return (
    <>
      <ChipChoices
        label={t('Serving now')}
        options={optionsFrom(namesOn(board))}
        value={score.server}
        onChange={(side) => side !== score.server && giveServeToOtherSide()}
      />
      {pair && (
        <ChipChoices
          label={t('Which of them')}
          options={uniq(pair)
            .sort()
            .map((name) => ({ value: name, label: name }))}
          value={pair[0]}
          onChange={(name) => name !== pair[0] && giveServeToPartner()}
        />
      )}
    </>
  );
}
