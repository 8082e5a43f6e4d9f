/** The Club's rows on the operator's home. */
import { t } from '@core/language';
import calendarStar from '@iconify-icons/mdi/calendar-star';
import gift from '@iconify-icons/mdi/gift-outline';
import sale from '@iconify-icons/mdi/sale';
import tournament from '@iconify-icons/mdi/tournament';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow } from '../common';

export default function ClubOperatorMenu(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <ItemRow
        icon={sale}
        title={t('Brand perks')}
        onPress={() => navigation.navigate('OperatorPerks')}
      />
      <ItemRow
        icon={calendarStar}
        title={t('Members’ events')}
        onPress={() => navigation.navigate('OperatorEvents')}
      />
      <ItemRow
        icon={tournament}
        title={t('League fee')}
        onPress={() => navigation.navigate('OperatorLeagueFee')}
      />
      <ItemRow
        icon={gift}
        title={t('Granted memberships')}
        onPress={() => navigation.navigate('OperatorGrants')}
      />
    </>
  );
}
