/** The header's way to notices and contacts, each with its count of new items. */
import { noticesApi } from '@core/api/notices';
import { t } from '@core/language';
import accountMultiple from '@iconify-icons/mdi/account-multiple';
import bell from '@iconify-icons/mdi/bell';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { useColors } from '@/theme';
import { IconAction } from '../common';
import { useContactBadges } from '@/hooks/invites/useContactBadges';

export default function InboxButtons(): ReactNode {
  const navigation = useNavigation();
  const { onCourt } = useColors();
  const { isPlayer } = useAccount();
  const { received, sent } = useContactBadges();
  return (
    <>
      <IconAction
        icon={bell}
        label={t('Notices')}
        color={onCourt}
        count={useServerData(noticesApi.unseen, {}).data?.count}
        onPress={() => navigation.navigate('Notices')}
      />
      {isPlayer && (
        <IconAction
          icon={accountMultiple}
          label={t('Contacts')}
          color={onCourt}
          count={received + sent}
          onPress={() =>
            navigation.navigate('Contacts', {
              tab: sent > 0 && received === 0 ? 'sent' : 'received',
            })
          }
        />
      )}
    </>
  );
}
