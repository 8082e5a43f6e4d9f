/** The green header of the five tabs. */
import { t } from '@core/language';
import mapMarker from '@iconify-icons/mdi/map-marker';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '@/hooks';
import { space, useColors } from '@/theme';
import ChatsButton from '../chat/ChatsButton';
import { Column, CourtBanner, SvgIcon, Row, AppText } from '../common';
import InboxButtons from '../invites/InboxButtons';

interface Props {
  title: string;
  children?: ReactNode;
}

export default function TabHeader({ title, children }: Props): ReactNode {
  const colors = useColors();
  const { city, town } = useAccount();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <CourtBanner style={[styles.header, { paddingTop: top + space.lg }]}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.line}>
        <Column grow>
          <Row gap="xs">
            <SvgIcon icon={mapMarker} size={14} color={colors.onCourtMuted} />
            <AppText tone="onCourtMuted" numberOfLines={1} grow>
              {town.id === city.id ? city.name : t('{city} area', { city: city.name })}
            </AppText>
          </Row>
          <AppText
            variant={title.length > 8 ? 'headlineSmall' : 'headlineMedium'}
            tone="onCourt"
            role="heading"
            aria-level={1}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </AppText>
        </Column>
        <InboxButtons />
        <ChatsButton />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.strips}
      >
        {children}
      </ScrollView>
    </CourtBanner>
  );
}

const styles = StyleSheet.create({
  header: { borderTopLeftRadius: 0, borderTopRightRadius: 0, gap: 0 },
  shelf: { flexGrow: 0, marginHorizontal: -space.lg },
  strips: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  line: { gap: 0, marginRight: -space.xs },
  title: { lineHeight: 36 },
});
