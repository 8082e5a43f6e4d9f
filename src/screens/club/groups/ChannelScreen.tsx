/** The one conversation that all of a city's members share. */
import { channelApi } from '@core/api/club/groups';
import { t } from '@core/language';
import bullhorn from '@iconify-icons/mdi/bullhorn-outline';
import exit from '@iconify-icons/mdi/exit-to-app';
import type { ReactNode } from 'react';
import Conversation from '@/components/chat/Conversation';
import { DetailFrame, IconAction, StatusMessage } from '@/components/common';
import { useAccount, useAction, useServerData } from '@/hooks';

export default function ChannelScreen(): ReactNode {
  const { city } = useAccount();
  const channel = useServerData(channelApi.get, {});
  const join = useAction(channelApi.join);
  const leave = useAction(channelApi.leave);
  const title = t('{city} channel', { city: city.name });

  if (channel.data?.threadId) {
    return (
      <Conversation
        isRoom
        threadId={channel.data.threadId}
        title={title}
        actions={
          <IconAction icon={exit} label={t('Leave the channel')} onPress={() => leave.run({})} />
        }
        empty={{
          icon: bullhorn,
          title: t('Nobody has spoken yet'),
          message: t('Ask for a fourth, or say which courts are dry.'),
        }}
      />
    );
  }
  return (
    <DetailFrame title={title} source={channel}>
      {() => (
        <StatusMessage
          icon={bullhorn}
          title={t('Talk with the members of {city}', { city: city.name })}
          message={t(
            'Any of them can read what you write here. You won’t hear from anyone you’ve blocked.',
          )}
          action={{
            label: t('Join the channel'),
            isBusy: join.isBusy,
            onPress: () => join.run({}),
          }}
        />
      )}
    </DetailFrame>
  );
}
