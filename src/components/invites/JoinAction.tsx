/** Takes a place in an open match, asks or waits for one, or says why I can't. */
import type { Invite } from '@core/api/invites';
import { openMatchesApi } from '@core/api/openMatches';
import { profileApi } from '@core/api/profile';
import { genderRefusal, joinRefusal } from '@core/invites';
import { t } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { feelConfirmed } from '@/services/device/haptics';
import { answerOutcome } from '@/services/invites/gameWords';
import { toast } from '@/stores/prompts';
import { Action, AppText } from '../common';
import ClashWarning from './ClashWarning';

interface Props {
  invite: Invite;
}

function labelFor({ opening }: Invite): string {
  if (opening?.admission === 'approved') return t('game::Ask to join');
  return opening?.placesLeft ? t('open match::Join') : t('Join the waiting list');
}

export default function JoinAction({ invite }: Props): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const params = { id: invite.id };
  const profile = useServerData(profileApi.get, {}).data;
  const join = useAction(openMatchesApi.join, {
    onDone({ answer }) {
      feelConfirmed();
      toast(answerOutcome(answer));
      navigation.navigate('Invite', params);
    },
  });
  const myLevel = profile?.levels.find(({ sport }) => sport === invite.sport)?.level;
  const refusal = profile && joinRefusal(invite, myLevel, now);
  if (refusal) return <AppText tone="muted">{refusal.reason}</AppText>;
  const unfit =
    profile && invite.opening && genderRefusal(invite.opening.genderRule, profile.gender);
  if (unfit) {
    return (
      <>
        <AppText tone="muted">{unfit.reason}</AppText>
        <Action
          kind="tonal"
          label={t('Edit profile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </>
    );
  }
  return (
    <>
      <ClashWarning startsAt={invite.startsAt} match={invite} />
      <Action
        label={labelFor(invite)}
        isBusy={join.isBusy}
        onPress={() => join.run({ params, body: { version: invite.version } })}
      />
    </>
  );
}
