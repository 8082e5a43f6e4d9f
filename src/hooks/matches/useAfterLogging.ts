import type { MatchReceipt } from '@core/api/matchShapes';
import { t } from '@core/language';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReadyMatch } from '@/services/matches/matchDraft';
import { matchOutbox } from '@/services/matches/matchOutbox';
import { toast } from '@/stores/prompts';

/** Leaves the log for the match that it became or, if it still waits, for the history that shows it. */
export function useAfterLogging(): (receipt: MatchReceipt | null, match: ReadyMatch) => void {
  const navigation = useNavigation();
  return (receipt, match) => {
    if (!receipt) return navigation.dispatch(StackActions.popTo('History'));
    navigation.dispatch(StackActions.replace('Match', { id: receipt.id }));
    if (!receipt.hasJoined) return;
    toast(t('This match was already logged, so it counts once.'), {
      label: t('We played twice'),
      onPress() {
        matchOutbox.add(randomUUID(), { ...match, isRematch: true });
        toast(t('Logged as a rematch.'));
      },
    });
  };
}
