/** Says how the match being logged ended, so that what Options holds is never sent unseen. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import type { MatchDraft } from '@/services/matches/matchDraft';
import { sideNames } from '@/services/matches/words';
import { Callout } from '../../common';

interface Props {
  draft: MatchDraft;
}

export default function EndingLine({ draft }: Props): ReactNode {
  const name = sideNames(draft)[draft.score.gaveUp];
  const lines = {
    completed: null,
    retired: `${name} retired.`,
    walkover: `${name} didn’t come.`,
    unfinished: t('Time ran out.'),
  };
  return <Callout text={lines[draft.score.ending]} />;
}
