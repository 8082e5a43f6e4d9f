/** A fixture's two sides with their games, over a line for its time or how it ended. */
import type { Tournament } from '@core/api/tournamentShapes';
import { SIDES, type Side } from '@core/scoring';
import { endingNote, involves, isUnplayed, type FixtureView } from '@core/tournament';
import crown from '@iconify-icons/mdi/crown';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '@/services/format';
import { formatBooking } from '@/services/tournaments/words';
import { radius, space, useColors } from '@/theme';
import { Glyph, Panel, Row, Words } from '../../common';
import { myEntryIds } from '../useTournament';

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
      <Words grow variant={variant} tone={id ? 'plain' : 'muted'} numberOfLines={compact ? 1 : 2}>
        {name}
      </Words>
      {hasWon && fixture.score && <Glyph icon={crown} size={14} color={colors.primary} />}
      {fixture.score?.sets.map((set, at) => (
        <Words key={at} variant={variant} style={styles.games}>
          {set[side]}
        </Words>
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
  const isDisputed = event.disputed.includes(no);
  const booking = isUnplayed(fixture) && formatBooking({ ...fixture, day: null }, event.timeZone);
  const note = dotted(isDisputed && 'Disputed', caption, booking, endingNote(fixture));
  const winner = fixture.score && `won by ${fixture[fixture.score.winner].name}`;
  const leadsOn = !isStill && state !== 'bye';
  return (
    <Panel
      {...(leadsOn && {
        'aria-label': [
          fixture.name,
          `${a.name} v ${b.name}`,
          winner,
          fixture.verdict,
          booking,
          isDisputed && 'disputed',
        ]
          .filter(Boolean)
          .join(', '),
        onPress: () => navigation.navigate('Fixture', { id: event.id, no: String(no) }),
      })}
      style={[
        styles.tile,
        { borderColor: involves(fixture, myEntryIds(event)) ? colors.primary : colors.surface },
      ]}
    >
      {SIDES.map((side) => (
        <SideLine key={side} fixture={fixture} side={side} compact={compact} />
      ))}
      {note !== '' && (
        <Words
          variant="bodySmall"
          tone={isDisputed ? 'error' : 'muted'}
          numberOfLines={compact ? 1 : 2}
        >
          {note}
        </Words>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
  games: { minWidth: 18, textAlign: 'right' },
});
