/** A members' event in a list: its date, where it is, and whether there is room. */
import type { ClubEvent } from '@core/api/club/events';
import { dayIn } from '@core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted, formatDayWith, formatTime } from '@/services/format';
import { radius, space } from '@/theme';
import { Column, CourtBanner, Panel, Row, AppText } from '../../common';
import PlacesTag from './PlacesTag';

interface Props {
  event: ClubEvent;
  onPress: () => void;
}

export default function ClubEventTile({ event, onPress }: Props): ReactNode {
  const { title, startsAt, venue, city } = event;
  const day = dayIn(city.timeZone, startsAt);
  return (
    <Panel onPress={onPress} style={styles.tile}>
      <CourtBanner style={styles.date}>
        <AppText variant="labelMedium" tone="onCourtMuted">
          {formatDayWith(day, { month: 'short' })}
        </AppText>
        <AppText variant="headlineSmall" tone="onCourt">
          {formatDayWith(day, { day: 'numeric' })}
        </AppText>
      </CourtBanner>
      <Column grow gap="xs">
        <AppText variant="titleMedium">{title}</AppText>
        <AppText tone="muted">
          {dotted(
            `${formatDayWith(day, { weekday: 'short' })} ${formatTime(startsAt, city.timeZone)}`,
            venue,
            city.name,
          )}
        </AppText>
        <Row>
          <PlacesTag event={event} />
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'flex-start' },
  date: {
    minWidth: 56,
    alignItems: 'center',
    gap: 0,
    padding: space.sm,
    borderRadius: radius.field,
  },
});
