/** Says how the match being logged ended, so that what Options holds is never sent unseen. */
import { t } from '@core/language';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { playersOf, type MatchDraft } from '@/services/matches/matchDraft';
import { sideNames } from '@/services/matches/words';
import { Callout } from '../../common';

interface Props {
  draft: MatchDraft;
}

export default function EndingLine({ draft }: Props): ReactNode {
  const name = sideNames(draft).b;
  const isMine = draft.score.gaveUp === 'a';
  const count = compact(playersOf(draft).opponents).length || 1;
  const lines = {
    completed: null,
    retired: isMine
      ? t('You retired.')
      : t('{count, plural, other {{name} retired.}}', { name, count }),
    walkover: isMine
      ? t('You didn’t come.')
      : t('{count, plural, other {{name} didn’t come.}}', { name, count }),
    unfinished: t('Time ran out.'),
  };
  return <Callout text={lines[draft.score.ending]} />;
}
