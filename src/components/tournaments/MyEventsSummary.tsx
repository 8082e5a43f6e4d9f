/** My invitations, next fixtures and running events, side by side so that the tab keeps its list. */
import type { MyTournament } from '@core/api/tournaments';
import { t } from '@core/language';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useNextFixtures } from '@/hooks/tournaments/useNextFixtures';
import { useTournament } from '@/hooks/tournaments/useTournament';
import { dotted } from '@/services/format';
import { formatEventDays } from '@/services/tournaments/format';
import { space, useColors } from '@/theme';
import { AppText, Column, Panel, SvgIcon } from '../common';

interface Props {
  /** Those that aren't finished. */
  events: MyTournament[];
}

interface CardProps {
  eventId: string;
  caption?: string;
  title: string;
  detail: string;
}

function EventCard({ eventId, caption, title, detail }: CardProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <Panel style={styles.card} onPress={() => navigation.navigate('Tournament', { id: eventId })}>
      <Column grow>
        {caption ? (
          <AppText variant="labelMedium" tone="accent">
            {caption}
          </AppText>
        ) : null}
        <AppText variant="titleMedium" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="bodySmall" tone="muted" numberOfLines={2}>
          {detail}
        </AppText>
      </Column>
      <SvgIcon icon={chevronRight} color={colors.outline} />
    </Panel>
  );
}

function NextFixturesIn({ id }: { id: string }): ReactNode {
  const { data: event } = useTournament(id);
  return useNextFixtures(event).map(({ entryId, whose, against, booking }) => (
    <EventCard
      key={entryId}
      eventId={id}
      caption={whose}
      title={against}
      detail={dotted(booking, event?.fullName)}
    />
  ));
}

export default function MyEventsSummary({ events }: Props): ReactNode {
  const invited = events.filter(({ entryState }) => entryState === 'invited');
  const playing = events.flatMap(({ playingIn }) => playingIn);
  const running = events.filter(({ status, isOrganiser }) => status === 'running' && isOrganiser);
  if (invited.length + playing.length + running.length === 0) return null;
  return (
    <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.cards}>
      {invited.map((event) => (
        <EventCard
          key={event.id}
          eventId={event.id}
          caption={t('You’re invited')}
          title={event.name}
          detail={formatEventDays(event)}
        />
      ))}
      {playing.map((id) => (
        <NextFixturesIn key={id} id={id} />
      ))}
      {running.map(({ id, name }) => (
        <EventCard key={id} eventId={id} title={name} detail={t('You are running this event')} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  cards: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  // Alone it fills the row. With others, the next one peeps in on the narrowest phone.
  card: {
    width: 264,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
});
