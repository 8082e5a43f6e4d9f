/** In place of a screen that doesn't exist, or isn't for this user. */
import { t } from '@core/language';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { PageFrame, StatusMessage } from '@/components/common';

interface Props {
  reason: string;
  needsSport?: boolean;
}

export default function ClosedScreen({ reason, needsSport }: Props): ReactNode {
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const action = needsSport
    ? { label: t('Choose a sport'), onPress: () => navigation.navigate('EditProfile') }
    : {
        label: t('Back to Home'),
        onPress: () => navigation.navigate('Home', undefined, { pop: true }),
      };
  return (
    <PageFrame title={isTab ? undefined : 'Letcord'}>
      <StatusMessage icon={tennisBall} title={reason} action={action} />
    </PageFrame>
  );
}
