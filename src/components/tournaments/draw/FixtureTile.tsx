/** A fixture's two sides with their games, over a line for its time or how it ended. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { SIDES, type Side } from '@core/scoring';
import { endingNote, involves, isUnplayed, type FixtureView } from '@core/tournament';
import crown from '@iconify-icons/mdi/crown';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/services/format';
import { flagOf, matchOfFixture } from '@/services/matches/fixtureMatch';
import { myEntryIds } from '@/services/tournaments/entries';
import { formatBooking } from '@/services/tournaments/format';
import { radius, space, useColors } from '@/theme';
import { SvgIcon, Panel, Row, Tag, AppText } from '../../common';

interface Props {
  event: Tournament;
  fixture: FixtureView;
  /** Such as its group. */
  caption?: string;
  /** One line a side, for the bracket's fixed heights. */
  compact?: boolean;
  /** On its own screen it leads nowhere. */
  isStill?: boolean;
}

function SideLine({
  fixture,
  side,
  compact,
}: Pick<Props, 'fixture' | 'compact'> & { side: Side }): ReactNode {
  const colors = useColors();
  const { id, name, hasWon } = fixture[side];
  const variant = hasWon ? 'titleSmall' : 'bodyMedium';
  return (
    <Row gap="xs">
      <AppText grow variant={variant} tone={id ? 'plain' : 'muted'} numberOfLines={compact ? 1 : 2}>
        {name}
      </AppText>
      {hasWon && fixture.score && (
        <View role="img" aria-label={t('won')}>
          <SvgIcon icon={crown} size={14} color={colors.primary} />
        </View>
      )}
      {fixture.score?.sets.map((set, at) => (
        <AppText key={at} variant={variant} style={styles.games}>
          {set[side]}
        </AppText>
      ))}
    </Row>
  );
}

export default function FixtureTile({
  event,
  fixture,
  caption,
  compact,
  isStill,
}: Props): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const { a, b, no, state } = fixture;
  const match = matchOfFixture(event, fixture);
  const booking =
    isUnplayed(fixture) && formatBooking({ ...fixture, day: fixture.plannedOn }, event.timeZone);
  const note = dotted(flagOf(match), caption, booking, endingNote(fixture));
  const invitesResult = event.isOrganiser && event.status === 'running' && state === 'ready';
  const open = (): void => navigation.navigate('Fixture', { id: event.id, no: String(no) });
  return (
    <Panel
      onPress={isStill || a.isBye || b.isBye ? undefined : open}
      style={[
        styles.tile,
        { borderColor: involves(fixture, myEntryIds(event)) ? colors.primary : colors.surface },
      ]}
    >
      <View style={styles.lines}>
        {SIDES.map((side) => (
          <SideLine key={side} fixture={fixture} side={side} compact={compact} />
        ))}
        {note !== '' && (
          <AppText
            variant="bodySmall"
            tone={match?.disputeReason ? 'error' : 'muted'}
            numberOfLines={compact ? 1 : 2}
          >
            {note}
          </AppText>
        )}
      </View>
      {invitesResult && !compact && <Tag tone="mint" label={t('Enter result')} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
  games: { minWidth: 20, textAlign: 'right' },
});
