/** A player in a list. It opens their profile. */
import type { PlayerSummary } from '@core/api/players';
import type { Sport } from '@core/profile';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOtherTown } from '@/hooks/cities/useOtherTown';
import { useIsShort } from '@/hooks/useIsShort';
import { dotted, formatTraits } from '@/services/format';
import { space } from '@/theme';
import { AppText, Column, Panel, Portrait, Row, Tag } from '../common';

interface Props {
  player: PlayerSummary;
  sport?: Sport;
  besideName?: ReactNode;
  /** A small third line. */
  note?: string;
  end?: ReactNode;
  tags?: string[];
}

export default function PartnerTile({
  player,
  sport,
  besideName,
  note,
  end,
  tags = [],
}: Props): ReactNode {
  const navigation = useNavigation();
  const town = useOtherTown(player.town);
  const isShort = useIsShort();
  return (
    <Panel
      onPress={() => navigation.navigate('Player', { id: player.id, sport })}
      style={styles.tile}
    >
      <Row gap="md">
        <Portrait person={player} />
        <Column grow>
          <Row wrap style={styles.headline}>
            <AppText variant="titleMedium" numberOfLines={2} style={styles.name}>
              {player.name}
            </AppText>
            {besideName}
          </Row>
          <AppText variant={isShort ? 'bodySmall' : 'bodyMedium'} tone="muted">
            {dotted(formatTraits(player), town)}
          </AppText>
          {note ? (
            <AppText variant="labelMedium" tone="accent">
              {note}
            </AppText>
          ) : null}
        </Column>
        {end}
      </Row>
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.md, gap: space.sm },
  headline: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
