import { t } from '@core/language';
import { SPORT_NAMES, type Sport } from '@core/profile';
import accountGroup from '@iconify-icons/mdi/account-group';
import { useAccount, useTask } from '..';
import { usePublicUrl } from '../usePublicUrl';
import { shareText } from '@/services/device/share';
import type { StatusMessageProps } from '@/components/common';

/** What the first player of a city sees in place of a list. */
export function useEmptyCity(sport: Sport): StatusMessageProps {
  const { city, pool } = useAccount();
  const kind = `${pool === 'youth' ? 'youth ' : ''}${SPORT_NAMES[sport].toLowerCase()}`;
  const publicUrl = usePublicUrl() ?? '';
  const share = useTask(() => shareText(`Play with me on Letcord ${publicUrl}`));
  return {
    icon: accountGroup,
    title: `No other ${kind} players in ${city.name} yet`,
    message: t('Bring the people you already play with, and start the city’s ranking.'),
    action: { label: t('Tell a friend'), onPress: share.run },
  };
}
