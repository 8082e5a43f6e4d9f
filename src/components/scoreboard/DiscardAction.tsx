/** Wipes the scoreboard and leaves it. */
import { t } from '@core/language';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ask } from '@/stores/prompts';
import { clearScoreboard } from '@/stores/scoreboard';
import { IconAction } from '../common';

export default function DiscardAction(): ReactNode {
  const navigation = useNavigation();

  async function discard(): Promise<void> {
    const isSure = await ask({
      title: t('Discard this score?'),
      message: t('Nothing is saved or sent.'),
      confirmLabel: t('Discard'),
      isDestructive: true,
    });
    if (!isSure) return;
    navigation.goBack();
    clearScoreboard();
  }

  return <IconAction icon={deleteOutline} label={t('Discard the score')} onPress={discard} />;
}
