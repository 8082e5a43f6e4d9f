/** Where the totals come from, with the ways to sync and to disconnect. */
import type { HealthLink } from '@core/api/club/health';
import { t } from '@core/language';
import cog from '@iconify-icons/mdi/cog-outline';
import watch from '@iconify-icons/mdi/watch';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { formatWhen } from '@/services/format';
import { IconAction, ItemRow, Sheet } from '../../common';
import DisconnectHealthAction from './DisconnectHealthAction';
import SyncHealthAction from './SyncHealthAction';

interface Props {
  link: HealthLink;
}

export default function HealthLinkMenu({ link }: Props): ReactNode {
  const { city } = useAccount();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconAction icon={cog} label={t('Health settings')} onPress={() => setOpen(true)} />
      <Sheet title={t('Health settings')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <ItemRow
          icon={watch}
          title={link.storeName}
          detail={
            link.syncedAt
              ? t('Last synced: {when}', { when: formatWhen(link.syncedAt, city.timeZone) })
              : t('Not synced yet')
          }
        />
        <SyncHealthAction link={link} />
        <DisconnectHealthAction />
      </Sheet>
    </>
  );
}
