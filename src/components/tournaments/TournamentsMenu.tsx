/** The Profile tab's way into my events. */
import tournament from '@iconify-icons/mdi/tournament';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow } from '../common';

export default function TournamentsMenu(): ReactNode {
  const navigation = useNavigation();
  return (
    <ItemRow
      icon={tournament}
      title="My events"
      onPress={() => navigation.navigate('MyTournaments')}
    />
  );
}
