/** A court in a list, under its cover photo or beside a small drawing. It opens the court. */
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
  const { coverId } = court;
  const offer = court.offer && (
    <Row style={coverId ? styles.overCover : undefined}>
      <Tag tone="ball" icon={tagOutline} label={formatOffer(court.offer)} />
    </Row>
  );
  return (
    <Panel
      style={coverId ? styles.withCover : styles.withoutCover}
      onPress={() => navigation.navigate('Court', { id: court.id, sport })}
    >
      <CourtPhoto photoId={coverId} size="medium" style={coverId ? styles.cover : styles.drawing} />
      <Column gap="xs" grow={!coverId} style={coverId ? styles.underCover : undefined}>
        <Row>
          <AppText variant="titleMedium" numberOfLines={2} grow>
            {court.name}
          </AppText>
          {court.ratingCount > 0 && <RatingLine court={court} />}
        </Row>
        <AppText tone="muted" numberOfLines={1}>
          {dotted(from && formatDistance(metresBetween(from, court.pin)), address)}
        </AppText>
        <AppText tone="muted">{dotted(...courtFeatures(court))}</AppText>
        <PriceLine court={court} />
        {!coverId && offer}
      </Column>
      {coverId ? offer : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  withCover: { padding: 0, gap: 0 },
  withoutCover: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: space.md },
  drawing: { width: 72, height: 72, borderRadius: radius.field },
  cover: { aspectRatio: 2.2, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  underCover: { padding: space.lg, paddingTop: space.md },
  overCover: { position: 'absolute', top: space.md, left: space.md, right: space.md },
});
