/** The menu on a player's profile and on the chat with them: report and block. */
import type { Chat } from '@core/api/chat';
import { playersApi } from '@core/api/players';
import { t } from '@core/language';
import { firstName } from '@core/text';
import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { call } from '@/services/api/client';
import { IconAction, ItemRow, Panel } from '../common';
import MenuSheet from '../common/MenuSheet';
import BlockRow from './BlockRow';

interface Props {
  /** A private profile gives no name. */
  player: { id: string; name?: string };
  /** Left out on their profile. */
  chat?: Chat;
}

export default function PlayerSafetyMenu({ player: { id, name }, chat }: Props): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isAbsent = chat?.other.id === null;
  const knownName = name && !isAbsent ? firstName(name) : undefined;
  const reportTitle = knownName ? t('Report {name}', { name: knownName }) : t('Report this player');

  function onBlocked(): void {
    close();
    // The profile is gone now, while a chat stays readable.
    if (!chat) navigation.goBack();
  }

  if (isAbsent && chat.isBlockedByMe) return null;
  return (
    <>
      <IconAction icon={dotsVertical} label={t('More options')} onPress={() => setOpen(true)} />
      <MenuSheet
        title={name ?? t('This player')}
        isOpen={isOpen}
        onClose={close}
        report={{
          title: reportTitle,
          send: (body) => call(playersApi.report, { params: { id }, body }),
        }}
      >
        {(startReport) => (
          <Panel tight>
            {!isAbsent && <ItemRow icon={flagOutline} title={reportTitle} onPress={startReport} />}
            {!chat?.isBlockedByMe && (
              <BlockRow playerId={id} name={knownName} onBlocked={onBlocked} />
            )}
          </Panel>
        )}
      </MenuSheet>
    </>
  );
}
