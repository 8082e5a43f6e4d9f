/** An event in a list. It opens the event. */
import type { TournamentSummary } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { formatMoney } from '@core/money';
import { SPORT_NAMES } from '@core/profile';
import { FORMAT_NAMES, kindOfEvent, levelRange, memberFee } from '@core/tournament';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOtherTown } from '@/hooks/cities/useOtherTown';
import { dotted } from '@/services/format';
import { categoryOptions, hasCategories, wholeEvent } from '@/services/tournaments/categories';
import { formatEventDays, formatFee, formatPlaces } from '@/services/tournaments/format';
import { Column, Panel, Row, Tag, AppText } from '../common';
import DateBadge from './DateBadge';

interface Props {
  tournament: TournamentSummary;
  /** Tags that come before its own. */
  children?: ReactNode;
}

export default function TournamentTile({ tournament: event, children }: Props): ReactNode {
  const navigation = useNavigation();
  const isOpen = event.status === 'open';
  const whole = wholeEvent(event);
  const reduced = memberFee(event);
  const town = useOtherTown(event.town);
  return (
    <Panel onPress={() => navigation.navigate('Tournament', { id: event.id })}>
      <Row gap="md" style={styles.top}>
        <DateBadge day={event.startDay} />
        <Column grow>
          <AppText variant="titleMedium" numberOfLines={2}>
            {event.name}
          </AppText>
          <AppText tone="muted">
            {hasCategories(event)
              ? dotted(
                  SPORT_NAMES[event.sport],
                  ...categoryOptions(event).map(({ label }) => label),
                )
              : dotted(kindOfEvent(event), FORMAT_NAMES[event.format])}
          </AppText>
          <AppText tone="muted">{dotted(formatEventDays(event), town)}</AppText>
          <AppText tone="muted" numberOfLines={1}>
            {event.venue}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        {children}
        {event.isEarly && <Tag tone="ball" label={t('Early access')} />}
        <Tag
          tone={isOpen ? 'mint' : 'plain'}
          label={
            isOpen || !hasCategories(event)
              ? formatPlaces(whole)
              : t('{count, plural, one {# category} other {# categories}}', {
                  count: event.categories.length,
                })
          }
        />
        <Tag label={levelRange(whole)} />
        <Tag
          label={dotted(
            formatFee(event),
            isOpen && reduced && t('Club {price}', { price: formatMoney(reduced) }),
          )}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
