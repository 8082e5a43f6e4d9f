/** A planned match in a list or a chat. It opens its page, and is answered in place. */
import type { Invite } from '@core/api/invites';
import { awaitsMyAnswer, closedRefusal, otherPlayersOf, plannedLink } from '@core/invites';
import { t } from '@core/language';
import { contestName } from '@core/ranking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { useOtherTown } from '@/hooks/cities/useOtherTown';
import { useNow } from '@/hooks/useNow';
import { openPath } from '@/navigation/openPath';
import { dotted } from '@/services/format';
import { formatRequests, gameTraits } from '@/services/invites/gameWords';
import { isOpenMatch } from '@/services/invites/openMatch';
import { countRequests } from '@/services/invites/roster';
import { formatOtherPlayers, formatEventAndPlace, formatStart } from '@/services/invites/words';
import { space } from '@/theme';
import { ItemRow, Panel, Row, Tag, AppText } from '../common';
import InviteAnswer from './InviteAnswer';
import InviteStatusTag from './InviteStatusTag';
import ProposedMove from './ProposedMove';

interface Props {
  invite: Invite;
  isNew?: boolean;
  /** Further buttons. */
  children?: ReactNode;
}

export default function InviteTile({ invite, isNew, children }: Props): ReactNode {
  const account = useAccount();
  const now = useNow();
  const town = useOtherTown(invite.town);
  const requests = closedRefusal(invite, now) ? 0 : countRequests(invite);
  return (
    <Panel style={styles.tile}>
      <ItemRow
        person={otherPlayersOf(invite)[0] ?? account}
        title={formatStart(invite, account.city.timeZone)}
        detail={dotted(formatOtherPlayers(invite), formatEventAndPlace(invite), town)}
        onPress={() => openPath(plannedLink(invite))}
      />
      <Row wrap>
        {isNew && <Tag label={t('New')} tone="ball" />}
        <InviteStatusTag invite={invite} now={now} />
        {requests > 0 && <Tag label={formatRequests(requests)} tone="caution" />}
        <Tag label={contestName(invite)} />
        {isOpenMatch(invite) &&
          gameTraits(invite).map((label) => <Tag key={label} label={label} />)}
      </Row>
      {invite.note ? <AppText>{invite.note}</AppText> : null}
      <ProposedMove invite={invite} now={now} />
      {awaitsMyAnswer(invite, now) && <InviteAnswer invite={invite} now={now} />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ tile: { paddingTop: space.sm, gap: space.sm } });
