/** The Profile tab's rows for what is planned, and with whom. */
import { t } from '@core/language';
import accountMultiple from '@iconify-icons/mdi/account-multiple-outline';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import calendarClock from '@iconify-icons/mdi/calendar-clock-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useInviteFriend } from '@/hooks/useInviteFriend';
import { ItemRow } from '../common';

export default function InvitesMenu(): ReactNode {
  const navigation = useNavigation();
  const friend = useInviteFriend();
  return (
    <>
      <ItemRow
        icon={calendarClock}
        title={t('Schedule')}
        onPress={() => navigation.navigate('Schedule')}
      />
      <ItemRow
        icon={accountMultiple}
        title={t('My connections')}
        onPress={() => navigation.navigate('Contacts', { tab: 'connections' })}
      />
      <ItemRow icon={accountPlus} title={friend.label} onPress={friend.onPress} />
    </>
  );
}
