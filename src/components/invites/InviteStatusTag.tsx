import type { Invite } from '@core/api/invites';
import {
  awaitsMyAnswer,
  closedRefusal,
  formatNeed,
  inviteStatus,
  type InviteStatus,
} from '@core/invites';
import { t, translatedTable } from '@core/language';
import check from '@iconify-icons/mdi/check';
import type { ComponentProps, ReactNode } from 'react';
import { isOfGroup } from '@/services/invites/openMatch';
import { Tag } from '../common';
import GameTags from './game/GameTags';

interface Props {
  invite: Invite;
  now: Date;
}

export const INVITE_TAGS = translatedTable(
  (): Record<InviteStatus | 'booked', ComponentProps<typeof Tag>> => ({
    sent: { label: t('Waiting for an answer') },
    accepted: { label: t('invite::Agreed'), tone: 'mint', icon: check },
    booked: { label: t('invite::Booked'), tone: 'mint', icon: check },
    declined: { label: t('invite::Declined'), tone: 'error' },
    cancelled: { label: t('invite::Cancelled'), tone: 'error' },
    expired: { label: t('invite::Expired') },
  }),
);

export default function InviteStatusTag({ invite, now }: Props): ReactNode {
  const status = inviteStatus(invite, now);
  if (invite.hasResult && status === 'accepted')
    return <Tag {...INVITE_TAGS.accepted} label={t('Result is in')} />;
  if (invite.fixture?.isBooked) return <Tag {...INVITE_TAGS.booked} />;
  if (invite.isCancelled && invite.opening?.weekly)
    return <Tag {...INVITE_TAGS.cancelled} label={t('week::Skipped')} />;
  if (invite.me?.answer === 'requested' && status === 'sent')
    return <Tag label={t('Waiting for the host')} tone="caution" />;
  if (isOfGroup(invite) && !invite.isCancelled) return <GameTags game={invite} now={now} />;
  if (awaitsMyAnswer(invite, now)) return <Tag label={t('Your turn to answer')} tone="caution" />;
  const places = invite.opening?.placesLeft;
  if (!places || closedRefusal(invite, now)) return <Tag {...INVITE_TAGS[status]} />;
  return (
    <>
      {status === 'accepted' && <Tag {...INVITE_TAGS.accepted} label={t('invite::You’re in')} />}
      <Tag label={formatNeed(invite.discipline, places)} tone="caution" />
    </>
  );
}
