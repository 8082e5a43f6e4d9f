/** Under an empty score, for a match that hasn't been played yet. */
import { t } from '@core/language';
import crownOutline from '@iconify-icons/mdi/crown-outline';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { MatchDraft } from '@/services/matches/matchDraft';
import { scoredDraft } from '@/services/scoreboard/scoredMatch';
import { setUpBoard } from '@/services/scoreboard/setUpBoard';
import { Action, Row } from '../../common';

interface Props {
  draft: MatchDraft;
  leave: (go: () => void) => void;
}

export default function OtherWaysToScore({ draft, leave }: Props): ReactNode {
  const navigation = useNavigation();

  async function keepScore(): Promise<void> {
    await setUpBoard(scoredDraft(draft));
    leave(() => navigation.dispatch(StackActions.replace('Scoreboard')));
  }

  return (
    <Row wrap>
      <Action grow kind="tonal" icon={scoreboard} label={t('Keep score')} onPress={keepScore} />
      <Action
        grow
        kind="tonal"
        icon={crownOutline}
        label={t('Americano')}
        onPress={() => leave(() => navigation.dispatch(StackActions.replace('NewAmericano')))}
      />
    </Row>
  );
}
