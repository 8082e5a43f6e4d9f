/** Who is in a group. Its host can remove them here, and let them back. */
import { groupsApi, type GroupDetail } from '@core/api/club/groups';
import { t } from '@core/language';
import accountRemove from '@iconify-icons/mdi/account-remove-outline';
import undo from '@iconify-icons/mdi/undo';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { toast } from '@/stores/prompts';
import { Column, IconAction, ItemRow, Panel, Row } from '../../common';

interface Props {
  group: GroupDetail;
}

export default function GroupMembers({ group }: Props): ReactNode {
  const navigation = useNavigation();
  const remove = useAction(groupsApi.remove);
  const readmit = useAction(groupsApi.readmit, { onDone: () => toast(t('They can join again.')) });

  function confirmRemoval(userId: string, name: string): void {
    const question = {
      title: t('Remove {name}?', { name }),
      message: t('They’re told, and can’t join again unless you let them. Their messages stay.'),
      confirmLabel: t('Remove'),
    };
    void remove.runIfSure(question, { params: { id: group.id, userId } });
  }

  return (
    <>
      <Panel
        title={t('group::{count, plural, one {# member} other {# members}}', { count: group.size })}
      >
        <Column>
          {group.members.map(({ id, isHost, hasProfile, ...member }) => (
            <Row key={id}>
              <Column grow>
                <ItemRow
                  person={member}
                  title={member.name}
                  detail={isHost ? t('group::Host') : undefined}
                  end={group.isHost ? null : undefined}
                  onPress={hasProfile ? () => navigation.navigate('Player', { id }) : undefined}
                />
              </Column>
              {group.isHost && !isHost && (
                <IconAction
                  icon={accountRemove}
                  label={t('Remove {name}', { name: member.name })}
                  onPress={() => confirmRemoval(id, member.name)}
                />
              )}
            </Row>
          ))}
        </Column>
      </Panel>
      {group.removed.length > 0 && (
        <Panel title={t('members::Removed')}>
          {group.removed.map(({ id: userId, ...person }) => (
            <ItemRow
              key={userId}
              person={person}
              title={person.name}
              end={
                <IconAction
                  icon={undo}
                  label={t('Let {name} join again', { name: person.name })}
                  onPress={() => readmit.run({ params: { id: group.id, userId } })}
                />
              }
            />
          ))}
        </Panel>
      )}
    </>
  );
}
