/** Whether a match was played to its end and, if not, who gave up. */
import { t } from '@core/language';
import { withEnding, type MatchEnding } from '@core/scoring';
import type { ReactNode } from 'react';
import { ChipChoices, optionsFrom } from '../common';
import type { ScoreCellsProps } from './ScoreCells';

type Props = Pick<ScoreCellsProps, 'names' | 'draft' | 'onChange' | 'isLog'>;

const EVENT_ENDINGS = { completed: 'Played out', retired: 'Retired', walkover: 'Walkover' };
const LOG_ENDINGS = { ...EVENT_ENDINGS, walkover: 'They didn’t come', unfinished: 'Time ran out' };

const WHO: Partial<Record<MatchEnding, string>> = {
  retired: 'Who retired?',
  walkover: 'Who didn’t play?',
};

export default function EndingChoices({ names, draft, onChange, isLog }: Props): ReactNode {
  const who = WHO[draft.ending];
  return (
    <>
      <ChipChoices
        label={t('How it ended')}
        options={isLog ? optionsFrom(LOG_ENDINGS) : optionsFrom(EVENT_ENDINGS)}
        value={draft.ending}
        onChange={(ending) => onChange(withEnding(draft, ending))}
      />
      {who && (
        <ChipChoices
          label={who}
          options={optionsFrom(names)}
          value={draft.gaveUp}
          onChange={(gaveUp) => onChange({ ...draft, gaveUp })}
        />
      )}
    </>
  );
}
