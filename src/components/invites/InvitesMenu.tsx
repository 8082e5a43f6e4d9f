/** The Profile tab's rows for what is planned, and with whom. */
import accountMultiple from '@iconify-icons/mdi/account-multiple-outline';
import calendarClock from '@iconify-icons/mdi/calendar-clock-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow } from '../common';

export default function InvitesMenu(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <ItemRow
        icon={calendarClock}
        title="Schedule"
        onPress={() => navigation.navigate('Schedule')}
      />
      <ItemRow
        icon={accountMultiple}
        title="My connections"
        onPress={() => navigation.navigate('Contacts', { tab: 'connections' })}
      />
    </>
  );
}
