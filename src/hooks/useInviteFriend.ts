import { t } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import { shareText } from '@/services/device/share';
import { useAccount } from './useAccount';
import { useTask } from './useAction';
import { usePublicUrl } from './usePublicUrl';

/** Opens a player's own link. A youth has none, and passes on the app's address. */
export function useInviteFriend(): { label: string; onPress: () => void } {
  const navigation = useNavigation();
  const { id, pool } = useAccount();
  const url = usePublicUrl() ?? '';
  const tell = useTask(() => shareText(t('Play with me on Letcord {url}', { url })));
  return pool === 'youth'
    ? { label: t('Tell a friend'), onPress: () => tell.run() }
    : {
        label: t('Invite a friend'),
        onPress: () => navigation.navigate('ShareLink', { kind: 'profile', id }),
      };
}
