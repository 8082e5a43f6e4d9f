import { currentLocale, t } from '@core/language';
import { SPORT_NAMES, type Sport } from '@core/profile';
import accountGroup from '@iconify-icons/mdi/account-group';
import { useAccount } from '..';
import { useInviteFriend } from '../useInviteFriend';

interface EmptyCity {
  icon: typeof accountGroup;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** What the first player of a city sees in place of a list. */
export function useEmptyCity(sport: Sport): EmptyCity {
  const { city, pool } = useAccount();
  const values = { sport: SPORT_NAMES[sport].toLocaleLowerCase(currentLocale()), city: city.name };
  return {
    icon: accountGroup,
    title:
      pool === 'youth'
        ? t('No other youth {sport} players in {city} yet', values)
        : t('No other {sport} players in {city} yet', values),
    message: t('Bring the people you already play with, and start the city’s ranking.'),
    action: useInviteFriend(),
  };
}
