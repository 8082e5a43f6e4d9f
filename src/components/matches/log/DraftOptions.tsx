/** What the usual match doesn't need: a friendly, short sets, a retirement, a rematch, a pasted score. */
import { t } from '@core/language';
import {
  judgeDraft,
  LONGEST_SCORE,
  SET_FORMAT_NAMES,
  withFormat,
  withWritten,
} from '@core/scoring';
import tune from '@iconify-icons/mdi/tune-variant';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { whyDraftIsUnranked } from '@/services/matches/draftStakes';
import type { DraftProps } from '@/services/matches/matchDraft';
import { sideNames } from '@/services/matches/words';
import {
  Action,
  Callout,
  ChipChoices,
  IconAction,
  optionsFrom,
  Panel,
  Sheet,
  SheetActions,
  SwitchRow,
  TextField,
} from '../../common';
import EndingChoices from '../EndingChoices';

function WrittenScoreField({ draft: { score }, change }: DraftProps): ReactNode {
  const reading = judgeDraft(score);
  return (
    <TextField
      label={t('Type or paste the score')}
      hint={t('Your games first, like 7-6(5) 3/6 [10-8]')}
      maxLength={LONGEST_SCORE}
      autoCorrect={false}
      value={score.written}
      onChangeText={(text) => change({ score: withWritten(score, text) })}
      error={score.written && !reading.ok ? reading.reason : undefined}
    />
  );
}

// On a narrower screen the button's word would break the title in two.
const WIDTH_FOR_LABEL = 360;

export default function DraftOptions({ draft, change }: DraftProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const opener = { icon: tune, label: t('Options'), onPress: (): void => setOpen(true) };
  const close = (): void => setOpen(false);
  return (
    <>
      {width / fontScale >= WIDTH_FOR_LABEL ? (
        <Action kind="quiet" {...opener} />
      ) : (
        <IconAction {...opener} />
      )}
      <Sheet tall title={t('Match options')} isOpen={isOpen} onClose={close}>
        <Panel tight>
          <SwitchRow
            label={t('Friendly')}
            detail={t('In your history, without points')}
            value={draft.isFriendly}
            onChange={(isFriendly) => change({ isFriendly })}
          />
          <SwitchRow
            label={t('Rematch')}
            detail={t('Same players, day and score again')}
            value={draft.isRematch}
            onChange={(isRematch) => change({ isRematch })}
          />
        </Panel>
        <ChipChoices
          label={t('Sets')}
          options={optionsFrom(SET_FORMAT_NAMES)}
          value={draft.score.format}
          onChange={(format) => change({ score: withFormat(draft.score, format) })}
        />
        <EndingChoices
          isLog
          names={sideNames(draft)}
          draft={draft.score}
          onChange={(score) => change({ score })}
        />
        <WrittenScoreField draft={draft} change={change} />
        <Callout tone="caution" text={whyDraftIsUnranked(draft)} />
        <SheetActions>
          <Action label={t('Done')} onPress={close} />
        </SheetActions>
      </Sheet>
    </>
  );
}
