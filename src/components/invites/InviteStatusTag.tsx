import type { Invite } from '@core/api/invites';
import { inviteStatus, type InviteStatus } from '@core/invites';
import check from '@iconify-icons/mdi/check';
import type { ComponentProps, ReactNode } from 'react';
import { formatNeed } from '@/services/invites/words';
import { Tag } from '../common';

interface Props {
  invite: Invite;
  now: Date;
}

const TAGS: Record<InviteStatus, ComponentProps<typeof Tag>> = {
  sent: { label: 'Waiting for an answer' },
  accepted: { label: 'Agreed', tone: 'mint', icon: check },
  declined: { label: 'Declined', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'error' },
  expired: { label: 'Expired' },
};

export default function InviteStatusTag({ invite, now }: Props): ReactNode {
  const status = inviteStatus(invite, now);
  const places = invite.opening?.placesLeft;
  if (status === 'sent' && invite.me?.answer === 'waiting')
    return <Tag label="Your turn to answer" tone="caution" />;
  if (status === 'sent' && places)
    return <Tag label={formatNeed(invite.discipline, places)} tone="ball" />;
  return <Tag {...TAGS[status]} />;
}
