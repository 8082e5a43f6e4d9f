/** The button that asks to connect, takes the request back, or ends the connection. */
import { connectionsApi, type ContactPerson, type ConnectionState } from '@core/api/contacts';
import { t } from '@core/language';
import { firstName } from '@core/text';
import accountCheck from '@iconify-icons/mdi/account-check';
import accountClock from '@iconify-icons/mdi/account-clock-outline';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { toast } from '@/stores/prompts';
import { Action } from '../../common';

interface Props {
  player: ContactPerson;
  status: ConnectionState | undefined;
}

export default function ConnectAction({ player, status }: Props): ReactNode {
  const name = firstName(player.name);
  const input = { params: { id: player.id } };
  const remove = useAction(connectionsApi.remove);
  const request = useAction(connectionsApi.request, {
    onDone: (now) =>
      toast(
        now.tie === 'connected'
          ? t('You and {name} are now connected.', { name })
          : t('Request sent.'),
      ),
  });

  const undo = (title: string, confirmLabel: string) => () =>
    remove.runIfSure({ title, confirmLabel, cancelLabel: t('Keep') }, input);
  const undoing = { grow: true, kind: 'outline', isBusy: remove.isBusy } as const;

  if (status === 'connected') {
    const onPress = undo(t('Remove {name} from your connections?', { name }), t('Remove'));
    return (
      <Action {...undoing} icon={accountCheck} label={t('players::Connected')} onPress={onPress} />
    );
  }
  if (status === 'asked') {
    const onPress = undo(t('Take back your request to {name}?', { name }), t('Take back'));
    return <Action {...undoing} icon={accountClock} label={t('Requested')} onPress={onPress} />;
  }
  return (
    <Action
      grow
      kind="tonal"
      icon={accountPlus}
      label={t('Connect')}
      isBusy={request.isBusy}
      onPress={() => request.run(input)}
    />
  );
}
