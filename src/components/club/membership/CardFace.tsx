/** The membership card, with a court drawn behind the name. */
import type { Membership } from '@core/api/club/membership';
import { formatMemberNumber } from '@core/club';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAccount } from '@/hooks';
import { dotted } from '@/services/format';
import { formatMemberSince } from '@/services/format/club';
import { space, useColors } from '@/theme';
import { Column, CourtBanner, Portrait, Row, AppText } from '../../common';
import ClubMark from '../ClubMark';

interface Props {
  membership: Membership | null | undefined;
  end?: ReactNode;
  children?: ReactNode;
}

/** A doubles court, in feet. */
const COURT_LINES = 'M1 1h78v36H1zM1 5.5h78M1 32.5h78M19 5.5v27M61 5.5v27M19 19h42M40 0v38';

export default function CardFace({ membership, end, children }: Props): ReactNode {
  const account = useAccount();
  const { courtGlass } = useColors();
  return (
    <CourtBanner style={styles.card}>
      <View style={styles.court}>
        <Svg width={320} height={152} viewBox="0 0 80 38" aria-hidden>
          <Path d={COURT_LINES} stroke={courtGlass} strokeWidth={0.5} fill="none" />
        </Svg>
      </View>
      <ClubMark end={end} />
      <Row gap="md">
        <Portrait person={account} size={56} />
        <Column grow>
          <AppText variant="titleLarge" tone="onCourt">
            {account.name}
          </AppText>
          <AppText tone="onCourtMuted">
            {membership
              ? dotted(
                  formatMemberNumber(membership.number),
                  formatMemberSince(membership, account.city.timeZone),
                )
              : t('club::Member')}
          </AppText>
        </Column>
      </Row>
      {children}
    </CourtBanner>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: space.xl, padding: space.lg + space.xs },
  court: { position: 'absolute', top: -30, right: -110, transform: [{ rotate: '-24deg' }] },
});
