import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import type { ReactNode } from 'react';
import { useInviteFriend } from '@/hooks/useInviteFriend';
import { useColors } from '@/theme';
import { IconAction } from '../common';

export default function InviteFriendButton(): ReactNode {
  return <IconAction icon={accountPlus} color={useColors().primary} {...useInviteFriend()} />;
}
