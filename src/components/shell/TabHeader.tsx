/** The green header of the five tabs. */
import { t } from '@core/language';
import mapMarker from '@iconify-icons/mdi/map-marker';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount, useIsShort } from '@/hooks';
import { COLUMN_WIDTH, space, TOUCH_SIZE, useColors } from '@/theme';
import ChatsButton from '../chat/ChatsButton';
import { Column, CourtBanner, SvgIcon, Row, AppText } from '../common';
import InboxButtons from '../invites/InboxButtons';

interface Props {
  title: string;
  children?: ReactNode;
}

const BUTTONS_WIDTH = 3 * TOUCH_SIZE;

export default function TabHeader({ title, children }: Props): ReactNode {
  const colors = useColors();
  const { city, town } = useAccount();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShort = useIsShort();
  const padding = isShort ? space.sm : space.lg;
  const largeTitle = title.length > 8 ? 'headlineSmall' : 'headlineMedium';
  const besideButtons =
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.lg - BUTTONS_WIDTH;
  return (
    <CourtBanner style={[styles.header, { paddingTop: top + padding, paddingBottom: padding }]}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.line}>
        <Column style={styles.titles}>
          <Row gap="xs" style={{ width: besideButtons }}>
            <SvgIcon icon={mapMarker} size={14} color={colors.onCourtMuted} />
            <AppText tone="onCourtMuted" numberOfLines={1} grow>
              {town.id === city.id ? city.name : t('{city} area', { city: city.name })}
            </AppText>
          </Row>
          <AppText
            variant={isShort ? 'titleLarge' : largeTitle}
            tone="onCourt"
            role="heading"
            aria-level={1}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={!isShort && styles.title}
          >
            {title}
          </AppText>
        </Column>
        <Row style={styles.buttons}>
          <InboxButtons />
          <ChatsButton />
        </Row>
      </Row>
      {children}
    </CourtBanner>
  );
}

const styles = StyleSheet.create({
  header: { borderTopLeftRadius: 0, borderTopRightRadius: 0, gap: 0 },
  // A title in large text moves the buttons to a line of their own.
  line: {
    columnGap: 0,
    rowGap: 0,
    marginRight: -space.xs,
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  buttons: { columnGap: 0 },
  title: { lineHeight: 36 },
});
