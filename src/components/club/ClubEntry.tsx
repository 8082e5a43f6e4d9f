/** The way into the Club from the Profile tab. Youth see none. */
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/hooks';
import { radius, space, useColors } from '@/theme';
import { CourtBanner, Glyph, Tappable, Words } from '../common';
import ClubMark from './ClubMark';

export default function ClubEntry(): ReactNode {
  const navigation = useNavigation();
  const { onCourt } = useColors();
  const { pool, isMember } = useAccount();
  if (pool !== 'adult') return null;
  return (
    <Tappable onPress={() => navigation.navigate('Club')}>
      <CourtBanner style={styles.banner}>
        <ClubMark end={<Glyph icon={chevronRight} color={onCourt} />} />
        <Words tone="onCourt">
          {isMember
            ? 'Your card, perks, career, events and more'
            : 'Save on courts, meet members and plan your climb'}
        </Words>
      </CourtBanner>
    </Tappable>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: radius.card, gap: space.xs } });
