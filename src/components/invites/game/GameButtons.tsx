/** The top bar of an open match: its thread and, for its host, its settings. */
import { hostingRefusal } from '@core/invites';
import { t } from '@core/language';
import cog from '@iconify-icons/mdi/cog-outline';
import forum from '@iconify-icons/mdi/forum-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { OpenMatch } from '@/services/invites/openMatch';
import { IconAction } from '../../common';

interface Props {
  game: OpenMatch;
  now: Date;
}

export default function GameButtons({ game, now }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, me, opening } = game;
  return (
    <>
      {me && (me.isHost || me.isRegular || me.answer === 'accepted') && (
        <IconAction
          icon={forum}
          label={t('Game chat')}
          onPress={() => navigation.navigate('Chat', { id: opening.gameId })}
        />
      )}
      {!hostingRefusal(game, now) && (
        <IconAction
          icon={cog}
          label={t('Manage the game')}
          onPress={() => navigation.navigate('ManageGame', { id })}
        />
      )}
    </>
  );
}
