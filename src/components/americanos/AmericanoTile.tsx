/** One Americano in a list: the reader's place and points, with a crown if they won. */
import type { AmericanoSummary } from '@core/api/americanos';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { dayIn } from '@core/time';
import { ROTATING_FORMAT_NAMES } from '@core/tournament/americano';
import crown from '@iconify-icons/mdi/crown';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks';
import { dotted, formatDayPlayed } from '@/services/format';
import { radius, space, useColors } from '@/theme';
import { AppText, Column, Panel, Row, SvgIcon, Tag } from '../common';

interface Props {
  americano: AmericanoSummary;
  /** In place of the tag that says it is being played. */
  status?: ReactNode;
}

export default function AmericanoTile({ americano, status }: Props): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const { city, sports } = useAccount();
  const { id, format, sport, startedAt, playerCount, isOver, mine } = americano;
  const hasWon = isOver && mine?.place === 1;
  const placeLabel = mine ? t('Place {place}', mine) : t('No score yet');
  return (
    <Panel onPress={() => navigation.navigate('Americano', { id })} style={styles.tile}>
      <Row gap="md">
        <View
          role="img"
          aria-label={hasWon ? t('Winner') : placeLabel}
          style={[styles.mark, { backgroundColor: hasWon ? colors.ball : colors.surfaceVariant }]}
        >
          {hasWon ? (
            <SvgIcon icon={crown} size={20} color={colors.onBall} />
          ) : (
            <AppText variant="labelLarge">{mine?.place ?? '–'}</AppText>
          )}
        </View>
        <Column grow>
          <Row>
            <AppText variant="titleMedium" grow>
              {ROTATING_FORMAT_NAMES[format]}
            </AppText>
            {mine && <AppText variant="titleMedium">{t('{points} scored', mine)}</AppText>}
          </Row>
          <Row>
            <AppText tone="muted" grow>
              {dotted(
                formatDayPlayed(dayIn(city.timeZone, new Date(startedAt)), city.timeZone),
                sport !== sports[0] && SPORT_NAMES[sport],
                t('{count, plural, one {# player} other {# players}}', { count: playerCount }),
              )}
            </AppText>
            {status ?? (!isOver && <Tag tone="ball" label={t('Playing now')} />)}
          </Row>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: space.md },
  mark: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
