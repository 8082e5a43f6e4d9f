import { t } from '@core/language';
import camera from '@iconify-icons/mdi/camera-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow } from '@/components/common';

export default function MirrorMenu(): ReactNode {
  const navigation = useNavigation();
  return (
    <ItemRow
      icon={camera}
      title={t('Court mirror')}
      onPress={() => navigation.navigate('Mirror')}
    />
  );
}
