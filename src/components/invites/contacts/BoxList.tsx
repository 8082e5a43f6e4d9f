/** Received or Sent. What it shows, it reports as seen. */
import { contactsApi, type Box } from '@core/api/contacts';
import { t, translatedTable } from '@core/language';
import inboxArrowDown from '@iconify-icons/mdi/inbox-arrow-down-outline';
import send from '@iconify-icons/mdi/send-outline';
import type { ReactNode } from 'react';
import { useServerList } from '@/hooks';
import { useReportSeen, useWasNew } from '@/hooks/useSeen';
import { call } from '@/services/api/client';
import { ListFrame, type StatusMessageProps } from '../../common';
import InviteFriendButton from '../../links/InviteFriendButton';
import InviteTile from '../InviteTile';
import RequestTile from './RequestTile';
import { useFindPlayers } from '@/hooks/invites/useFindPlayers';

interface Props {
  box: Box;
  hasBadge: boolean;
  header: ReactNode;
}

const EMPTY: Record<Box, StatusMessageProps> = translatedTable(() => ({
  received: {
    icon: inboxArrowDown,
    title: t('Nothing received yet'),
    message: t('Invites and requests to connect arrive here. Why not serve first?'),
  },
  sent: {
    icon: send,
    title: t('Nothing sent yet'),
    message: t('Open a player’s profile to invite them or connect.'),
  },
}));

export default function BoxList({ box, hasBadge, header }: Props): ReactNode {
  const source = useServerList(contactsApi.list, { params: { box }, query: {} });
  const entries = source.items ?? [];
  const wasNew = useWasNew(entries);
  useReportSeen(
    // The top entry dates this opening, even when all that is new lies further down.
    entries.filter(({ isNew }, index) => isNew || (hasBadge && index === 0)),
    (shown) =>
      call(contactsApi.markSeen, {
        params: { box },
        body: { entries: shown.map(({ id, at }) => ({ id, at })) },
      }),
  );
  return (
    <ListFrame
      title={t('Contacts')}
      actions={<InviteFriendButton />}
      header={header}
      source={source}
      keyOf={({ id }) => id}
      empty={{ ...EMPTY[box], action: useFindPlayers() }}
      renderItem={(entry) =>
        entry.kind === 'invite' ? (
          <InviteTile invite={entry.invite} isNew={wasNew(entry)} />
        ) : (
          <RequestTile request={entry} box={box} isNew={wasNew(entry)} />
        )
      }
    />
  );
}
