/** Whether a match was played to its end and, if not, who gave up. */
import { t, translatedTable } from '@core/language';
import { withEnding, type MatchEnding } from '@core/scoring';
import type { ReactNode } from 'react';
import { ChipChoices, optionsFrom } from '../common';
import type { ScoreCellsProps } from './ScoreCells';

type Props = Pick<ScoreCellsProps, 'names' | 'draft' | 'onChange' | 'isLog'>;

const EVENT_ENDINGS = translatedTable(() => ({
  completed: t('ending::Played out'),
  retired: t('ending::Retired'),
  walkover: t('ending::Walkover'),
}));
const LOG_ENDINGS = translatedTable(() => ({
  ...EVENT_ENDINGS,
  walkover: t('They didn’t come'),
  unfinished: t('Time ran out'),
}));

const WHO = translatedTable((): Partial<Record<MatchEnding, string>> => ({
  retired: t('Who retired?'),
  walkover: t('Who didn’t play?'),
}));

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
