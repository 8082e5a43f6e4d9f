import type { Invite } from '@core/api/invites';
import { awaitsMyAnswer, closedRefusal, inviteStatus, type InviteStatus } from '@core/invites';
import { t } from '@core/language';
import check from '@iconify-icons/mdi/check';
import type { ComponentProps, ReactNode } from 'react';
import { formatNeed } from '@/services/invites/words';
import { Tag } from '../common';

interface Props {
  invite: Invite;
  now: Date;
}

export const INVITE_TAGS: Record<InviteStatus, ComponentProps<typeof Tag>> = {
  sent: { label: 'Waiting for an answer' },
  accepted: { label: 'Agreed', tone: 'mint', icon: check },
  declined: { label: 'Declined', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'error' },
  expired: { label: 'Expired' },
};

export const BOOKED_TAG = { ...INVITE_TAGS.accepted, label: 'Booked' };

export default function InviteStatusTag({ invite, now }: Props): ReactNode {
  const status = inviteStatus(invite, now);
  if (invite.hasResult && status === 'accepted')
    return <Tag {...INVITE_TAGS.accepted} label={t('Result is in')} />;
  if (invite.fixture?.isBooked) return <Tag {...BOOKED_TAG} />;
  if (awaitsMyAnswer(invite, now)) return <Tag label={t('Your turn to answer')} tone="caution" />;
  const places = invite.opening?.placesLeft;
  if (!places || closedRefusal(invite, now)) return <Tag {...INVITE_TAGS[status]} />;
  return (
    <>
      {status === 'accepted' && <Tag {...INVITE_TAGS.accepted} label={t('You’re in')} />}
      <Tag label={formatNeed(invite.discipline, places)} tone="caution" />
    </>
  );
}
