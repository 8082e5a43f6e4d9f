/** The Profile tab's way into my events. */
import { t } from '@core/language';
import tournament from '@iconify-icons/mdi/tournament';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow } from '../common';

export default function TournamentsMenu(): ReactNode {
  const navigation = useNavigation();
  return (
    <ItemRow
      icon={tournament}
      title={t('My events')}
      onPress={() => navigation.navigate('MyTournaments')}
    />
  );
}
