/** The Profile tab's way to the courts that I manage. */
import { t } from '@core/language';
import mapMarkerRadius from '@iconify-icons/mdi/map-marker-radius-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ItemRow } from '../common';

export default function CourtsMenu(): ReactNode {
  const navigation = useNavigation();
  if (useAccount().pool !== 'adult') return null;
  return (
    <ItemRow
      icon={mapMarkerRadius}
      title={t('My courts')}
      onPress={() => navigation.navigate('MyCourts')}
    />
  );
}
