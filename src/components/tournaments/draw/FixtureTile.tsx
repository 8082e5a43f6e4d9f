/** A fixture's two sides with their games, over a line for its time or how it ended. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { SIDES, type Side } from '@core/scoring';
import { endingNote, involves, isUnplayed, type FixtureView } from '@core/tournament';
import crown from '@iconify-icons/mdi/crown';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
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
  /** One line a player, for the bracket's fixed heights. */
  compact?: boolean;
  /** On its own screen it leads nowhere. */
  isStill?: boolean;
}

interface CardProps extends Pick<Props, 'fixture' | 'compact' | 'isStill'> {
  eventId: string;
  /** In a doubles bracket, each known side's two players. */
  pairs?: Record<Side, string[] | undefined>;
  isMine: boolean;
  isDisputed: boolean;
  invitesResult: boolean;
  note: string;
}

function SideLine({
  fixture,
  side,
  compact,
  pairs,
}: Pick<CardProps, 'fixture' | 'compact' | 'pairs'> & { side: Side }): ReactNode {
  const colors = useColors();
  const { id, name, hasWon } = fixture[side];
  const variant = hasWon ? 'titleSmall' : 'bodyMedium';
  const lines = pairs?.[side] ?? [name];
  const mayWrap = !compact || (pairs && lines.length === 1);
  return (
    <Row gap="xs">
      <View style={styles.names}>
        {lines.map((line, at) => (
          <AppText
            key={at}
            variant={variant}
            tone={id ? 'plain' : 'muted'}
            numberOfLines={mayWrap ? 2 : 1}
          >
            {line}
          </AppText>
        ))}
      </View>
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

function FixtureCard(props: CardProps): ReactNode {
  const { eventId, fixture, compact, isStill, isMine, isDisputed, invitesResult, note } = props;
  const navigation = useNavigation();
  const colors = useColors();
  const { a, b, no } = fixture;
  const open = (): void => navigation.navigate('Fixture', { id: eventId, no: String(no) });
  return (
    <Panel
      onPress={isStill || a.isBye || b.isBye ? undefined : open}
      style={[styles.tile, { borderColor: isMine ? colors.primary : colors.surface }]}
    >
      <View style={[styles.lines, props.pairs && styles.pairsApart]}>
        {SIDES.map((side) => (
          <SideLine key={side} {...props} side={side} />
        ))}
        {note !== '' && (
          <AppText
            variant="bodySmall"
            tone={isDisputed ? 'error' : 'muted'}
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

// A result draws only the cards that it changes again.
const Card = memo(FixtureCard, isEqual);

export default function FixtureTile({ event, caption, ...shown }: Props): ReactNode {
  const { fixture, compact } = shown;
  const pairOf = (side: Side): string[] | undefined =>
    event.entries.find(({ id }) => id === fixture[side].id)?.players.map(({ name }) => name);
  const match = matchOfFixture(event, fixture);
  const booking =
    isUnplayed(fixture) && formatBooking({ ...fixture, day: fixture.plannedOn }, event.timeZone);
  return (
    <Card
      {...shown}
      eventId={event.id}
      pairs={
        compact && event.discipline === 'doubles' ? { a: pairOf('a'), b: pairOf('b') } : undefined
      }
      isMine={involves(fixture, myEntryIds(event))}
      isDisputed={Boolean(match?.disputeReason)}
      invitesResult={event.isOrganiser && event.status === 'running' && fixture.state === 'ready'}
      note={dotted(flagOf(match), caption, booking, endingNote(fixture))}
    />
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  lines: { flex: 1, gap: 2 },
  pairsApart: { gap: space.sm },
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
