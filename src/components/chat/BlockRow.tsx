/** A menu row that blocks a player, after asking. */
import { blocksApi } from '@core/api/blocks';
import { t } from '@core/language';
import accountCancel from '@iconify-icons/mdi/account-cancel-outline';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { openPath } from '@/navigation/openPath';
import { toast } from '@/stores/prompts';
import { ItemRow } from '../common';

interface Props {
  playerId: string;
  /** Their first name, if it is known. */
  name?: string;
  onBlocked: () => void;
}

export default function BlockRow({ playerId, name, onBlocked }: Props): ReactNode {
  const title = name ? t('Block {name}', { name }) : t('Block this player');
  const block = useAction(blocksApi.block, {
    onDone() {
      const done = name
        ? t('You blocked {name}. You can undo this in Settings.', { name })
        : t('You blocked this player. You can undo this in Settings.');
      toast(done, {
        label: t('Report'),
        onPress: () => openPath('/blocked'),
      });
      onBlocked();
    },
  });
  function confirm(): void {
    const question = {
      title: name ? t('Block {name}?', { name }) : t('Block this player?'),
      message: t(
        'You won’t find, invite or message each other, or meet in a match that you have planned. They aren’t told of the block. Your results stay.',
      ),
      confirmLabel: t('Block'),
    };
    void block.runIfSure(question, { params: { id: playerId } });
  }
  return <ItemRow icon={accountCancel} title={title} end={null} onPress={confirm} />;
}
