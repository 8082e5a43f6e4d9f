/** Menu rows about another player. */
import { blocksApi } from '@core/api/blocks';
import { firstName } from '@core/text';
import accountCancel from '@iconify-icons/mdi/account-cancel-outline';
import accountOutline from '@iconify-icons/mdi/account-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { ask, toast } from '@/stores/prompts';
import { ItemRow } from '../common';

interface ProfileRowProps {
  playerId: string;
  onOpened: () => void;
}

export function ProfileRow({ playerId, onOpened }: ProfileRowProps): ReactNode {
  const navigation = useNavigation();
  function open(): void {
    onOpened();
    navigation.navigate('Player', { id: playerId });
  }
  return <ItemRow icon={accountOutline} title="View profile" onPress={open} />;
}

interface BlockRowProps {
  playerId: string;
  name: string;
  onBlocked: () => void;
}

export function BlockRow({ playerId, name, onBlocked }: BlockRowProps): ReactNode {
  const title = `Block ${firstName(name)}`;
  const block = useAction(blocksApi.block, {
    onDone() {
      toast(`${firstName(name)} is blocked. You can undo this in Settings.`);
      onBlocked();
    },
  });
  async function confirm(): Promise<void> {
    const isSure = await ask({
      title: `${title}?`,
      message:
        'You won’t find, invite or message each other, and any match you have planned is off. They aren’t told of the block. Your results stay.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isSure) block.run({ params: { id: playerId } });
  }
  return <ItemRow icon={accountCancel} title={title} end={null} onPress={confirm} />;
}
