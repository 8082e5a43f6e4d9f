/** Someone worth playing: the row opens their profile, and the button invites them. */
import type { City } from '@core/api/cities';
import type { PlayerSummary } from '@core/api/players';
import { t } from '@core/language';
import type { Discipline, Sport } from '@core/profile';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatTraits } from '@/services/format';
import { space, useColors } from '@/theme';
import { Column, IconAction, ItemRow, Panel, Row, AppText } from '../common';

interface Props {
  player: PlayerSummary;
  sport: Sport;
  discipline?: Discipline;
  /** Where the match would be, and so whose clock its time is on. */
  city: City;
  note?: string;
  /** Tags. */
  children?: ReactNode;
}

export default function InviteeTile({
  player,
  sport,
  discipline,
  city,
  note,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { primary } = useColors();
  return (
    <Panel tight>
      <Row>
        <Column grow>
          <ItemRow
            person={player}
            title={player.name}
            detail={formatTraits(player)}
            end={null}
            onPress={() => navigation.navigate('Player', { id: player.id, sport, discipline })}
          />
        </Column>
        <IconAction
          icon={calendarPlus}
          color={primary}
          label={t('Invite {name}', { name: player.name })}
          onPress={() =>
            navigation.navigate('NewInvite', {
              playerId: player.id,
              cityId: String(city.id),
              sport,
              discipline,
            })
          }
        />
      </Row>
      {children ? (
        <Column gap="sm" style={styles.more}>
          <Row wrap>{children}</Row>
          {note ? <AppText>{note}</AppText> : null}
        </Column>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({ more: { paddingBottom: space.md } });
