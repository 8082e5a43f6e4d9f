/** Stands in for a host's screen once the game has started, or has another host. */
import type { Invite } from '@core/api/invites';
import { hostingRefusal } from '@core/invites';
import { t } from '@core/language';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Action, Callout } from '../../common';

interface Props {
  invite: Invite;
  now: Date;
}

export default function NotHosting({ invite, now }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Callout text={hostingRefusal(invite, now)?.reason} />
      <Action
        label={t('See the game')}
        onPress={() => navigation.dispatch(StackActions.popTo('Invite', { id: invite.id }))}
      />
    </>
  );
}
