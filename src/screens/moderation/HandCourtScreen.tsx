/** Finds a court in any city, and hands it to this account. */
import { accountModerationApi } from '@core/api/moderationAccounts';
import { t } from '@core/language';
import mapMarker from '@iconify-icons/mdi/map-marker-radius';
import { useState, type ReactNode } from 'react';
import { ItemRow, ListFrame, Panel, SearchField } from '@/components/common';
import Decision from '@/components/moderation/Decision';
import { useDebounced, useServerData, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { dotted } from '@/services/format';

export default function HandCourtScreen({
  route: { params },
}: ScreenProps<'HandCourt'>): ReactNode {
  const [typed, setTyped] = useState('');
  const query = { name: useDebounced(typed) };
  const newManager =
    useServerData(accountModerationApi.account, { params }).data?.name ?? t('This account');
  return (
    <ListFrame
      title={t('Hand over a court')}
      header={<SearchField label={t('Court’s name or street')} value={typed} onChange={setTyped} />}
      source={useServerList(accountModerationApi.courts, { query }, { keepPrevious: true })}
      keyOf={({ id }) => id}
      renderItem={({ id: subjectId, name, cityName, managerName }) => (
        <Panel>
          <ItemRow
            title={name}
            detail={dotted(
              cityName,
              managerName ? t('Managed by {name}', { name: managerName }) : t('No manager'),
            )}
          />
          <Decision
            label={t('Hand over')}
            effect={
              !managerName
                ? t('{newManager} becomes the manager of {court}.', { newManager, court: name })
                : t(
                    '{newManager} becomes the manager of {court}. The contact, offer and replies of {oldManager} are cleared; the reviews stay.',
                    { newManager, court: name, oldManager: managerName },
                  )
            }
            send={(body) =>
              call(accountModerationApi.handCourt, { params: { ...params, subjectId }, body })
            }
          />
        </Panel>
      )}
      empty={{
        icon: mapMarker,
        title: query.name ? t('No court has that name') : t('Type the court’s name'),
        message: t('We look in every city, at hidden courts too.'),
      }}
    />
  );
}
