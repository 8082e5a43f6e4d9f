/** The three answers to an invite, under a warning if it clashes. */
import { invitesApi, type Invite } from '@core/api/invites';
import { proposalRefusal } from '@core/invites';
import { t } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { call } from '@/services/api/client';
import { isOfGroup } from '@/services/invites/openMatch';
import { Action, Column } from '../common';
import AnswerActions from './AnswerActions';
import ClashWarning from './ClashWarning';
import InOrOut from './game/InOrOut';

interface Props {
  invite: Invite;
  now: Date;
}

export default function InviteAnswer({ invite, now }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, version, startsAt } = invite;
  if (isOfGroup(invite)) return <InOrOut game={invite} />;
  return (
    <Column gap="sm">
      <ClashWarning startsAt={startsAt} match={invite} />
      <AnswerActions
        send={(answer) => call(invitesApi.answer, { params: { id }, body: { answer, version } })}
      />
      {!proposalRefusal(invite, now) && (
        <Action
          kind="quiet"
          label={t('Propose another time')}
          onPress={() => navigation.navigate('ProposeTime', { id })}
        />
      )}
    </Column>
  );
}
