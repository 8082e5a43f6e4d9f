/** Cancels a match, or leaves one that can go on without me. */
import { invitesApi, type Invite } from '@core/api/invites';
import { stillIn, withdrawalCancels } from '@core/invites';
import { t } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { formatOtherPlayers } from '@/services/invites/words';
import { toast } from '@/stores/prompts';
import { Action } from '../../common';

interface Props {
  invite: Invite;
}

export default function WithdrawAction({ invite }: Props): ReactNode {
  const navigation = useNavigation();
  const cancels = withdrawalCancels(invite);
  const withdraw = useAction(invitesApi.withdraw, {
    onDone() {
      toast(cancels ? t('Match cancelled.') : t('You’ve left the match.'));
      navigation.goBack();
    },
  });

  function confirm(): void {
    const question = {
      title: cancels ? t('Cancel this match?') : t('Leave this match?'),
      message:
        stillIn(invite.others).length > 0
          ? t('We’ll tell {names}.', { names: formatOtherPlayers(invite) })
          : undefined,
      confirmLabel: cancels ? t('match::Cancel it') : t('Leave'),
      cancelLabel: cancels ? t('Keep it') : t('Stay'),
    };
    void withdraw.runIfSure(question, { params: { id: invite.id } });
  }

  return (
    <Action
      kind="danger"
      label={cancels ? t('Cancel match') : t('Leave match')}
      isBusy={withdraw.isBusy}
      onPress={confirm}
    />
  );
}
