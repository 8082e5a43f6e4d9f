/** Takes a place in an open match, or says why I can't. */
import { openMatchesApi, type Invite } from '@core/api/invites';
import { profileApi } from '@core/api/profile';
import { joinRefusal } from '@core/invites';
import { t } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { feelConfirmed } from '@/services/device/haptics';
import { toast } from '@/stores/prompts';
import { Action, AppText } from '../common';
import ClashWarning from './ClashWarning';

interface Props {
  invite: Invite;
}

export default function JoinAction({ invite }: Props): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const params = { id: invite.id };
  const levels = useServerData(profileApi.get, {}).data?.levels;
  const join = useAction(openMatchesApi.join, {
    onDone() {
      feelConfirmed();
      toast(t('invite::You’re in.'));
      navigation.navigate('Invite', params);
    },
  });
  const myLevel = levels?.find(({ sport }) => sport === invite.sport)?.level;
  const refusal = levels && joinRefusal(invite, myLevel, now);
  if (refusal) return <AppText tone="muted">{refusal.reason}</AppText>;
  return (
    <>
      <ClashWarning startsAt={invite.startsAt} match={invite} />
      <Action
        label={t('open match::Join')}
        isBusy={join.isBusy}
        onPress={() => join.run({ params, body: { version: invite.version } })}
      />
    </>
  );
}
