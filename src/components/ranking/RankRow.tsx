/** One row of the ranking. The rows touch, and together make one card. */
import type { RankedPlayer } from '@core/api/ranking';
import { t } from '@core/language';
import { formatWonLost } from '@core/ranking';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks';
import { useOtherTown } from '@/hooks/cities/useOtherTown';
import { dotted } from '@/services/format';
import { radius, space, useColors } from '@/theme';
import { Column, Portrait, Tappable, AppText } from '../common';

interface Props {
  entry: RankedPlayer;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (playerId: string) => void;
}

export default function RankRow({ entry, isFirst, isLast, onOpen }: Props): ReactNode {
  const colors = useColors();
  const { position, points, player } = entry;
  const isMe = player.id === useAccount().id;
  const town = useOtherTown(entry.town);
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.top,
        isLast && styles.bottom,
        { backgroundColor: colors.surface },
      ]}
    >
      <Tappable
        disabled={!player.id}
        onPress={() => player.id && onOpen(player.id)}
        style={[styles.row, isMe && { backgroundColor: colors.primaryContainer }]}
      >
        <AppText variant="titleSmall" centred style={styles.position}>
          {position}
        </AppText>
        <Portrait person={player} size={36} />
        <Column grow>
          <AppText variant="titleMedium" numberOfLines={1}>
            {isMe ? t('You') : player.name}
          </AppText>
          <AppText variant="bodySmall" tone="muted" numberOfLines={town ? 1 : 2}>
            {dotted(formatWonLost(entry), town)}
          </AppText>
        </Column>
        <AppText variant="titleMedium">{points}</AppText>
      </Tappable>
    </View>
  );
}

const EDGE = 6;

const styles = StyleSheet.create({
  slice: { paddingHorizontal: EDGE },
  top: { paddingTop: EDGE, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    paddingBottom: EDGE,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.field,
  },
  position: { minWidth: space.xl },
});
