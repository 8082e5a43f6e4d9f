/** One guest of an event, with the accounts that may be theirs. */
import type { Person } from '@core/api/fields';
import type { ListedGuest } from '@core/api/links';
import { t } from '@core/language';
import { foldForSearch } from '@core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { Action, Column, ItemRow, Panel, Row } from '../common';

interface Props {
  guest: ListedGuest;
  onInvite: (player: Pick<Person, 'id'>) => void;
  onSearch: () => void;
}

export default function GuestTile({ guest, onInvite, onSearch }: Props): ReactNode {
  const navigation = useNavigation();
  const me = useAccount();
  const { entryId: id, position, invited, namesakes } = guest;
  const { name } = guest.listedAs;
  return (
    <Panel title={name}>
      {invited ? (
        <ItemRow person={invited} title={invited.name} detail={t('No answer yet')} />
      ) : (
        namesakes.map((player) => (
          <Row key={player.id}>
            <Column grow>
              <ItemRow
                person={player}
                title={player.name}
                end={null}
                onPress={() => player.id && navigation.navigate('Player', { id: player.id })}
              />
            </Column>
            <Action kind="tonal" label={t('Invite')} onPress={() => onInvite(player)} />
          </Row>
        ))
      )}
      <Row wrap>
        {foldForSearch(name) === foldForSearch(me.name) && me.isPlayer && (
          <Action grow kind="tonal" label={t('That’s me')} onPress={() => onInvite(me)} />
        )}
        <Action grow kind="outline" label={t('Find account')} onPress={onSearch} />
        <Action
          grow
          kind="outline"
          label={t('Send a link')}
          onPress={() =>
            navigation.navigate('ShareLink', { kind: 'draw', id, position: String(position) })
          }
        />
      </Row>
    </Panel>
  );
}
