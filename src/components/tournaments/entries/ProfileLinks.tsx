/** Rows that open the profiles of those who have one, other than me. */
import type { Person } from '@core/api/fields';
import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ItemRow, Panel } from '../../common';

interface Props {
  event: ContestKind;
  people: Person[];
  onLeave?: () => void;
}

export default function ProfileLinks({
  event: { sport, discipline },
  people,
  onLeave,
}: Props): ReactNode {
  const navigation = useNavigation();
  const me = useAccount();
  const others = people.flatMap(({ id, ...person }) =>
    id && id !== me.id ? { id, ...person } : [],
  );
  if (others.length === 0) return null;
  return (
    <Panel tight>
      {others.map((person) => (
        <ItemRow
          key={person.id}
          person={person}
          title={person.name}
          detail={t('Open profile')}
          onPress={() => {
            onLeave?.();
            navigation.navigate('Player', { id: person.id, sport, discipline });
          }}
        />
      ))}
    </Panel>
  );
}
