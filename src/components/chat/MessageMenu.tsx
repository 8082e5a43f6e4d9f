/** What can be done with a message that was pressed. */
import { chatApi, type Message } from '@core/api/chat';
import { t } from '@core/language';
import { firstName } from '@core/text';
import accountOutline from '@iconify-icons/mdi/account-outline';
import contentCopy from '@iconify-icons/mdi/content-copy';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { call } from '@/services/api/client';
import { ItemRow, Panel, AppText } from '../common';
import MenuSheet from '../common/MenuSheet';
import BlockRow from './BlockRow';
import { copyMessage } from './copyMessage';

interface Props {
  message: Message;
  isGroup: boolean;
  onClose: () => void;
}

export default function MessageMenu({ message, isGroup, onClose }: Props): ReactNode {
  const { id, sender, text } = message;
  const navigation = useNavigation();
  const isMine = useAccount().id === sender.id;
  const playerId = isGroup && !isMine ? sender.id : null;

  function openProfile(profileId: string): void {
    onClose();
    navigation.navigate('Player', { id: profileId });
  }

  return (
    <MenuSheet
      isOpen
      title={isMine ? t('Your message') : sender.name}
      onClose={onClose}
      report={{
        title: t('Report message'),
        send: (body) => call(chatApi.report, { params: { id }, body }),
      }}
    >
      {(startReport) => (
        <>
          <AppText tone="muted" numberOfLines={3}>
            {text}
          </AppText>
          <Panel tight>
            <ItemRow
              icon={contentCopy}
              title={t('Copy')}
              end={null}
              onPress={() => copyMessage(text).then(onClose)}
            />
            {playerId && (
              <ItemRow
                icon={accountOutline}
                title={t('View profile')}
                onPress={() => openProfile(playerId)}
              />
            )}
            {!isMine && (
              <ItemRow icon={flagOutline} title={t('Report message')} onPress={startReport} />
            )}
            {playerId && (
              <BlockRow playerId={playerId} name={firstName(sender.name)} onBlocked={onClose} />
            )}
          </Panel>
        </>
      )}
    </MenuSheet>
  );
}
