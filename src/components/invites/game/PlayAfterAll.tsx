/** On a skipped date's page: its host takes the skip back. */
import { gamesApi } from '@core/api/games';
import type { Weekly } from '@core/invites';
import { t } from '@core/language';
import type { Day } from '@core/time';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { restoreQuestion } from '@/services/invites/skippedWeeks';
import { Action } from '../../common';

interface Props {
  weekly: Weekly;
  day: Day;
}

export default function PlayAfterAll({ weekly, day }: Props): ReactNode {
  const navigation = useNavigation();
  const id = weekly.comingId;
  const restore = useAction(gamesApi.setWeek, {
    onDone: () => navigation.dispatch(StackActions.replace('Invite', { id })),
  });
  if (!weekly.skippedDays.includes(day)) return null;
  const input = { params: { id, day }, body: { isSkipped: false } };
  return (
    <Action
      kind="outline"
      label={t('Play after all')}
      isBusy={restore.isBusy}
      onPress={() => void restore.runIfSure(restoreQuestion(weekly, day), input)}
    />
  );
}
