/** Whether a match was played to its end and, if not, who gave up. */
import type { ReactNode } from 'react';
import { ChipChoices, optionsFrom } from '../common';
import type { ScoreCellsProps } from './ScoreCells';

const ENDINGS = optionsFrom({ completed: 'Played out', retired: 'Retired', walkover: 'Walkover' });

export default function EndingChoices({
  names,
  draft,
  onChange,
}: Pick<ScoreCellsProps, 'names' | 'draft' | 'onChange'>): ReactNode {
  return (
    <>
      <ChipChoices
        label="How it ended"
        options={ENDINGS}
        value={draft.ending}
        onChange={(ending) => onChange({ ...draft, ending })}
      />
      {draft.ending !== 'completed' && (
        <ChipChoices
          label={draft.ending === 'retired' ? 'Who retired?' : 'Who didn’t play?'}
          options={optionsFrom(names)}
          value={draft.gaveUp}
          onChange={(gaveUp) => onChange({ ...draft, gaveUp })}
        />
      )}
    </>
  );
}
