/** A members' event in a list: its date, where it is, and whether there is room. */
import type { ClubEvent } from '@core/api/club/events';
import { dayIn } from '@core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted, formatWhen } from '@/services/format';
import { Column, Panel, Row, AppText } from '../../common';
import DateBadge from '../../tournaments/DateBadge';
import PlacesTag from './PlacesTag';

interface Props {
  event: ClubEvent;
  onPress: () => void;
}

export default function ClubEventTile({ event, onPress }: Props): ReactNode {
  const { title, startsAt, venue, city } = event;
  return (
    <Panel onPress={onPress} style={styles.tile}>
      <DateBadge day={dayIn(city.timeZone, startsAt)} />
      <Column grow gap="xs">
        <AppText variant="titleMedium">{title}</AppText>
        <AppText tone="muted">
          {dotted(formatWhen(startsAt, city.timeZone), venue, city.name)}
        </AppText>
        <Row>
          <PlacesTag event={event} />
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ tile: { flexDirection: 'row', alignItems: 'flex-start' } });
