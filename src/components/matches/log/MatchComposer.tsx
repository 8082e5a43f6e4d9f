/** The screen that logs a match or corrects one: who, where and when above, the keypad below. */
import { Refusal } from '@core/api/errors';
import type { MatchReceipt } from '@core/api/matchShapes';
import { listAll, t } from '@core/language';
import { DISCIPLINE_NAMES } from '@core/profile';
import { mayBeUnfinished, withEnding } from '@core/scoring';
import { callNames } from '@core/text';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeaveGuard, useTask } from '@/hooks';
import { reasonFor } from '@/services/api/reasonFor';
import { feelConfirmed } from '@/services/device/haptics';
import { confirmersOf } from '@/services/matches/draftStakes';
import {
  disciplineOf,
  finishDraft,
  type MatchDraft,
  type ReadyMatch,
  type ResultAnswers,
} from '@/services/matches/matchDraft';
import { radius, space, useColors } from '@/theme';
import { Action, Callout, Column, optionsFrom, ScreenFrame, Segments } from '../../common';
import PrivateNote from '../PrivateNote';
import ResultQuestion, { questionIn } from '../ResultQuestion';
import ScoreKeypad from '../ScoreKeypad';
import DraftChips from './DraftChips';
import DraftOptions from './DraftOptions';
import DraftScore from './DraftScore';
import EndingLine from './EndingLine';
import StakesLine from './StakesLine';
import { useKeepInView } from '@/hooks/matches/useKeepInView';

interface Props {
  title: string;
  initial: MatchDraft;
  /** Why the match came back. */
  notice?: string | null;
  /** Offered until a score is typed. `leave` takes the player there without asking about the draft. */
  renderOtherWays?: (draft: MatchDraft, leave: (go: () => void) => void) => ReactNode;
  /** Resolves to null when the match waits for a connection. */
  send: (match: ReadyMatch) => Promise<MatchReceipt | null>;
  onSent: (receipt: MatchReceipt | null, match: ReadyMatch) => void;
}

const SCORE_PANEL_FIELDS = /^(score|opponents|partner)/;

export default function MatchComposer({
  title,
  initial,
  notice,
  renderOtherWays,
  send,
  onSent,
}: Props): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [scroller, keepInView] = useKeepInView();
  const [changes, setChanges] = useState<Partial<MatchDraft> | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  const [exit, setExit] = useState<{ go: () => void } | null>(null);
  const [answers, setAnswers] = useState<ResultAnswers>({});
  const draft = { ...initial, ...changes };

  function change(more: Partial<MatchDraft>): void {
    setChanges({ ...changes, ...more });
    setFailure(null);
  }

  const sending = useTask(
    async (given: ResultAnswers) => {
      setAnswers(given);
      const match = { ...finishDraft(draft), ...given };
      const receipt = await send(match);
      setFailure(null);
      setExit({ go: () => onSent(receipt, match) });
    },
    { onDone: feelConfirmed, onFailed: setFailure },
  );
  useLeaveGuard(changes !== null && !exit);
  // Offline, sending ends before a render, so leaving waits until the guard has seen it.
  useEffect(() => {
    exit?.go();
  }, [exit]);

  const isOnScorePanel = failure instanceof Refusal && SCORE_PANEL_FIELDS.test(failure.field ?? '');
  const hasScore = draft.score.cells.some(Boolean) || draft.score.ending === 'walkover';
  const question = questionIn(failure);
  const recipients = listAll(callNames(confirmersOf(draft)));
  return (
    <ScreenFrame title={title} actions={<DraftOptions draft={draft} change={change} />}>
      <ScrollView
        {...scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <Callout tone="caution" text={notice} />
        <Segments
          label={t('Singles or doubles')}
          options={optionsFrom(DISCIPLINE_NAMES)}
          value={disciplineOf(draft)}
          onChange={(discipline) => change({ discipline })}
        />
        <DraftChips draft={draft} change={change} />
        <Column onLayout={keepInView}>
          <DraftScore
            draft={draft}
            change={change}
            error={isOnScorePanel ? failure.reason : undefined}
          />
        </Column>
        {isOnScorePanel && mayBeUnfinished(draft.score) && (
          <Action
            kind="tonal"
            label={t('Time ran out')}
            onPress={() => change({ score: withEnding(draft.score, 'unfinished') })}
          />
        )}
        {!hasScore && renderOtherWays?.(draft, (go) => setExit({ go }))}
        <EndingLine draft={draft} />
        <PrivateNote note={draft.note} save={async (note) => change({ note })} />
        <StakesLine draft={draft} />
      </ScrollView>
      <Column
        gap="md"
        style={[
          styles.tray,
          { backgroundColor: colors.surfaceVariant, paddingBottom: bottom + space.md },
        ]}
      >
        <Callout
          tone="error"
          text={failure && !isOnScorePanel && !question ? reasonFor(failure) : null}
        />
        {draft.score.ending !== 'walkover' && (
          <ScoreKeypad draft={draft.score} onChange={(score) => change({ score })} />
        )}
        <Action
          label={recipients ? t('Send to {names}', { names: recipients }) : t('Save match')}
          onPress={() => sending.run({})}
          isBusy={sending.isBusy}
        />
      </Column>
      <ResultQuestion
        question={question}
        onAnswer={(answer) => sending.run({ ...answers, ...answer })}
        onClose={() => setFailure(null)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  tray: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
