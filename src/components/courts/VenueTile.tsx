/** A court in a list, under its cover photo. It opens the court. */
import type { CourtSummary } from '@core/api/courtShapes';
import { courtFeatures, metresBetween, type Place } from '@core/courts';
import type { Sport } from '@core/profile';
import tagOutline from '@iconify-icons/mdi/tag-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCourtAddress } from '@/hooks/courts/useCourtAddress';
import { formatDistance } from '@/services/courts/units';
import { formatOffer } from '@/services/courts/format';
import { dotted } from '@/services/format';
import { radius, space } from '@/theme';
import { Column, Panel, Row, Tag, AppText } from '../common';
import CourtPhoto from './CourtPhoto';
import PriceLine from './PriceLine';
import RatingLine from './RatingLine';

interface Props {
  court: CourtSummary;
  /** Where the user is, to show the distance. */
  from?: Place;
  /** What the list is filtered by, which an invite from the court starts with. */
  sport?: Sport;
}

export default function VenueTile({ court, from, sport }: Props): ReactNode {
  const navigation = useNavigation();
  const address = useCourtAddress(court);
  return (
    <Panel
      style={styles.tile}
      onPress={() => navigation.navigate('Court', { id: court.id, sport })}
    >
      <CourtPhoto photoId={court.coverId} size="medium" style={styles.cover} />
      <Column gap="xs" style={styles.facts}>
        <Row>
          <AppText variant="titleMedium" numberOfLines={2} grow>
            {court.name}
          </AppText>
          <RatingLine court={court} />
        </Row>
        <AppText tone="muted" numberOfLines={1}>
          {dotted(from && formatDistance(metresBetween(from, court.pin)), address)}
        </AppText>
        <AppText tone="muted">{dotted(...courtFeatures(court))}</AppText>
        <PriceLine court={court} />
      </Column>
      {court.offer && (
        <Row style={styles.offer}>
          <Tag tone="ball" icon={tagOutline} label={formatOffer(court.offer)} />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 0, gap: 0 },
  cover: { aspectRatio: 2.2, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  facts: { padding: space.lg, paddingTop: space.md },
  offer: { position: 'absolute', top: space.md, left: space.md, right: space.md },
});
