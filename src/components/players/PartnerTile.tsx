/** A player in a list. It opens their profile. */
import type { PlayerSummary } from '@core/api/players';
import type { Sport } from '@core/profile';
import { useNavigation } from '@react-navigation/native';
import { Children, type ReactNode } from 'react';
import { useOtherTown } from '@/hooks/cities/useOtherTown';
import { dotted, formatTraits } from '@/services/format';
import { ItemRow, Panel, Row } from '../common';

interface Props {
  player: PlayerSummary;
  sport?: Sport;
  end?: ReactNode;
  /** Tags. */
  children?: ReactNode;
}

export default function PartnerTile({ player, sport, end, children }: Props): ReactNode {
  const navigation = useNavigation();
  const town = useOtherTown(player.town);
  return (
    <Panel onPress={() => navigation.navigate('Player', { id: player.id, sport })}>
      <ItemRow
        person={player}
        title={player.name}
        detail={dotted(formatTraits(player), town)}
        end={end}
      />
      {Children.toArray(children).length > 0 && <Row wrap>{children}</Row>}
    </Panel>
  );
}
