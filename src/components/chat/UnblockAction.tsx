import { blocksApi } from '@core/api/blocks';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { toast } from '@/stores/prompts';
import { Action } from '../common';

interface Props {
  playerId: string;
}

export default function UnblockAction({ playerId }: Props): ReactNode {
  const unblock = useAction(blocksApi.unblock, { onDone: () => toast(t('The block is lifted.')) });
  return (
    <Action
      kind="tonal"
      label={t('Unblock')}
      isBusy={unblock.isBusy}
      onPress={() => unblock.run({ params: { id: playerId } })}
    />
  );
}
