/** An invite inside a chat, as it stands now. */
import type { Message } from '@core/api/chat';
import { invitesApi } from '@core/api/invites';
import { inviteLink } from '@core/invites';
import { t } from '@core/language';
import { firstName } from '@core/text';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useServerData } from '@/hooks';
import { useLinkSeen } from '@/hooks/useNoticesSeen';
import { dotted, formatTime } from '@/services/format';
import { space, useColors } from '@/theme';
import { Callout, SvgIcon, Panel, Row, Waiting, AppText } from '../common';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import InviteTile from '../invites/InviteTile';

interface Props {
  inviteId: string;
  sender: Message['sender'];
  sentAt: string;
}

export default function ProposalCard({ inviteId, sender, sentAt }: Props): ReactNode {
  const colors = useColors();
  const account = useAccount();
  const caption =
    sender.id === account.id
      ? t('You proposed a match')
      : t('{name} proposed a match', { name: firstName(sender.name) });
  const invite = useServerData(invitesApi.get, { params: { id: inviteId } });
  useLinkSeen(inviteLink(inviteId));

  function card(): ReactNode {
    if (isWithdrawn(invite.error)) return <Callout text={t('This match is no longer on.')} />;
    if (invite.data) return <InviteTile invite={invite.data} />;
    if (invite.error) return <Callout text={t('Its details will load when you’re back online.')} />;
    return (
      <Panel>
        <Waiting source={invite} />
      </Panel>
    );
  }

  return (
    <View style={styles.proposal}>
      <Row gap="xs">
        <SvgIcon icon={calendarPlus} size={16} color={colors.onSurfaceVariant} />
        <AppText variant="labelMedium" tone="muted" grow>
          {dotted(caption, formatTime(sentAt, account.city.timeZone))}
        </AppText>
      </Row>
      {card()}
    </View>
  );
}

const styles = StyleSheet.create({ proposal: { gap: space.xs, paddingVertical: space.sm } });
