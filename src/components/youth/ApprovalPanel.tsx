/** A youth's request for approval, answered in place. */
import { guardianApi, type Child } from '@core/api/guardians';
import { t } from '@core/language';
import { firstName } from '@core/text';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { feelConfirmed } from '@/services/device/haptics';
import { toast } from '@/stores/prompts';
import { Action, ItemRow, Panel, Row, AppText } from '../common';

interface Props {
  child: Child;
}

export default function ApprovalPanel({ child: { id, name, age } }: Props): ReactNode {
  const input = { params: { id } };
  const approve = useAction(guardianApi.approve, {
    onDone() {
      feelConfirmed();
      toast(t('You approved {name}’s account.', { name: firstName(name) }));
    },
  });
  const refuse = useAction(guardianApi.revoke, {
    onDone: () => toast(t('Refused. You can change your mind here.')),
  });
  const disown = useAction(guardianApi.disown, {
    onDone: () => toast(t('Thank you. We’ll ask them for another address.')),
  });

  function confirmRefusal(): void {
    const question = {
      title: t('Refuse, as {name}’s guardian?', { name: firstName(name) }),
      message: t(
        'They can’t sign in or ask another adult until you change your mind. If you don’t know them, choose “This isn’t my child” instead.',
      ),
      confirmLabel: t('Refuse access'),
    };
    void refuse.runIfSure(question, input);
  }

  return (
    <Panel>
      <ItemRow
        person={{ name, photoId: null }}
        title={name}
        detail={t('Aged {age}, asks for your approval', { age })}
      />
      <AppText tone="muted">
        {t('By approving you declare that you are {name}’s parent or legal guardian.', {
          name: firstName(name),
        })}
      </AppText>
      <Row>
        <Action
          grow
          kind="outline"
          label={t('Refuse')}
          isBusy={refuse.isBusy}
          onPress={confirmRefusal}
        />
        <Action
          grow
          label={t('Approve')}
          isBusy={approve.isBusy}
          onPress={() => approve.run(input)}
        />
      </Row>
      <Action
        kind="quiet"
        label={t('This isn’t my child')}
        isBusy={disown.isBusy}
        onPress={() => disown.run(input)}
      />
    </Panel>
  );
}
