/** The way into the Club from the Profile tab. Youth see none. */
import { t } from '@core/language';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import stairsUp from '@iconify-icons/mdi/stairs-up';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks';
import { radius, space, useColors } from '@/theme';
import { CourtBanner, SvgIcon, ItemRow, Panel, Tappable, AppText } from '../common';
import ClubMark from './ClubMark';

export default function ClubEntry(): ReactNode {
  const navigation = useNavigation();
  const { onCourt } = useColors();
  const { pool, isPlayer, isMember } = useAccount();
  if (pool !== 'adult' || !(isPlayer || isMember)) return null;
  return (
    <Panel style={styles.panel}>
      <Tappable onPress={() => navigation.navigate('Club')}>
        <CourtBanner style={styles.banner}>
          <ClubMark end={<SvgIcon icon={chevronRight} color={onCourt} />} />
          <AppText tone="onCourt">
            {isMember
              ? t('Your card, perks, events and more')
              : t('Save on courts, meet members and plan your climb')}
          </AppText>
        </CourtBanner>
      </Tappable>
      <View style={styles.row}>
        <ItemRow
          icon={stairsUp}
          title={t('Career')}
          onPress={() => navigation.navigate('Career')}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  banner: { borderRadius: radius.card, gap: space.xs },
  row: { paddingHorizontal: space.lg },
});
