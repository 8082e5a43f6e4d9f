/** The rows of a child's activity. None leads to another player. */
import type { ChatSummary } from '@core/api/chat';
import type { ChildContact } from '@core/api/childActivity';
import type { Child } from '@core/api/guardians';
import { t, translatedTable } from '@core/language';
import { firstName } from '@core/text';
import { dayIn } from '@core/time';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { dotted, formatNearDay, formatWhen } from '@/services/format';
import { ItemRow, Panel, AppText } from '../common';

const CONTACT_STATES = translatedTable<Record<ChildContact['state'], string>>(() => ({
  connected: t('Connected'),
  sent: t('Request sent'),
  received: t('Request received'),
}));

export function ChildContactTile({ contact }: { contact: ChildContact }): ReactNode {
  const { name, state, since } = contact;
  const { timeZone } = useAccount().city;
  return (
    <Panel>
      <ItemRow
        person={{ name, photoId: null }}
        title={name}
        detail={dotted(CONTACT_STATES[state], formatNearDay(dayIn(timeZone, since), timeZone))}
      />
    </Panel>
  );
}

export function ChildChatTile({ chat, child }: { chat: ChatSummary; child: Child }): ReactNode {
  const { threadId, other, game, last } = chat;
  const navigation = useNavigation();
  const { timeZone } = useAccount().city;
  return (
    <Panel onPress={() => navigation.navigate('ChildChat', { id: child.id, threadId })}>
      <ItemRow
        {...(game ? { icon: accountGroup } : { person: other })}
        title={other.name}
        detail={last ? formatWhen(last.sentAt, timeZone) : t('No messages')}
      />
      {last && (
        <AppText numberOfLines={2}>
          {last.isMine ? firstName(child.name) : (game ? last.sender : other).name}:{' '}
          {last.text || t('Proposed a match')}
        </AppText>
      )}
    </Panel>
  );
}
