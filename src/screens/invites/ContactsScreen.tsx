/** What I received, what I sent, and who I am connected with. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { chosenOption, Segments } from '@/components/common';
import BoxList from '@/components/invites/contacts/BoxList';
import ConnectionList from '@/components/invites/contacts/ConnectionList';
import { useContactBadges } from '@/hooks/invites/useContactBadges';
import type { ScreenProps } from '@/navigation/types';

export default function ContactsScreen({ route, navigation }: ScreenProps<'Contacts'>): ReactNode {
  const badges = useContactBadges();
  const tabs = [
    { value: 'received', label: t('inbox::Received'), count: badges.received },
    { value: 'sent', label: t('inbox::Sent'), count: badges.sent },
    { value: 'connections', label: t('Connections') },
  ] as const;
  const tab = chosenOption(tabs, route.params?.tab);
  const header = (
    <Segments
      label={t('Contacts')}
      options={tabs}
      value={tab}
      onChange={(next) => navigation.setParams({ tab: next })}
    />
  );
  if (tab === 'connections') return <ConnectionList header={header} />;
  return <BoxList key={tab} box={tab} hasBadge={badges[tab] > 0} header={header} />;
}
