/** My request to join, while the host has yet to answer it. */
import { invitesApi } from '@core/api/invites';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { Action, AppText } from '../../common';

interface Props {
  inviteId: string;
}

export default function OwnRequest({ inviteId }: Props): ReactNode {
  const takeBack = useAction(invitesApi.withdraw);
  return (
    <>
      <AppText tone="muted" centred>
        {t('We’ll tell you when the host answers.')}
      </AppText>
      <Action
        kind="outline"
        label={t('Take back my request')}
        isBusy={takeBack.isBusy}
        onPress={() => takeBack.run({ params: { id: inviteId } })}
      />
    </>
  );
}
