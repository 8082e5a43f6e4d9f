import { t } from '@core/language';
import { SIDES, type Side } from '@core/scoring';
import { isUnplayed, sourceName, type FixtureView } from '@core/tournament';
import { instantOfMinute } from '@core/tournament/order';
import alert from '@iconify-icons/mdi/alert';
import pin from '@iconify-icons/mdi/pin';
import { memo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { dotted, formatTime } from '@/services/format';
import type { BookedMatch, ShownOrder } from '@/services/tournaments/orderOfPlay';
import { radius, space, useColors } from '@/theme';
import { AppText, Row, SvgIcon, Tappable } from '../../common';

interface Props {
  order: ShownOrder;
  match: BookedMatch;
  isChosen: boolean;
  onPress: () => void;
  frame: ViewStyle;
}

/** `a` and `b` are the sides' names. */
interface LinesProps extends Record<Side, string> {
  fixture: FixtureView;
  heading: string;
  caption: string;
  isChosen: boolean;
  isPinned: boolean;
  isClashing: boolean;
}

/** The two pairs that a side could be wouldn't fit. */
function sideName({ category: { discipline, draw }, fixture }: BookedMatch, side: Side): string {
  const { id, name } = fixture[side];
  return draw && !id && discipline === 'doubles'
    ? sourceName(draw, draw.fixtures[fixture.no][side])
    : name;
}

function MatchLines({
  fixture,
  heading,
  caption,
  isChosen,
  isPinned,
  isClashing,
  ...names
}: LinesProps): ReactNode {
  const colors = useColors();
  const [tone, ink] = isChosen
    ? (['onCourt', colors.onCourt] as const)
    : (['plain', colors.onSurface] as const);
  return (
    <>
      <Row gap="xs">
        <AppText grow variant="labelMedium" tone={tone} numberOfLines={1}>
          {heading}
        </AppText>
        {isClashing && <SvgIcon icon={alert} size={14} color={ink} />}
        {isPinned && <SvgIcon icon={pin} size={14} color={ink} />}
      </Row>
      {SIDES.map((side) => (
        <AppText
          key={side}
          variant={fixture[side].id ? 'titleSmall' : 'bodySmall'}
          tone={tone}
          numberOfLines={2}
          style={styles.side}
        >
          {names[side]}
        </AppText>
      ))}
      <AppText variant="bodySmall" tone={tone} numberOfLines={1}>
        {caption}
      </AppText>
    </>
  );
}

// Scrolling and choosing draw only the matches that they change again.
const Lines = memo(MatchLines);

export default function GridMatch({ order, match, isChosen, onPress, frame }: Props): ReactNode {
  const colors = useColors();
  const { key, fixture, category, start } = match;
  const [isPinned, isClashing] = [order.pinned.includes(key), order.clashing.includes(key)];
  const tints = colors.portraitTints;
  const tint = isUnplayed(fixture)
    ? tints[order.categories.indexOf(category) % tints.length]
    : colors.surface;
  const time = formatTime(instantOfMinute(start), category.timeZone);
  const heading = dotted(time, category.categoryName);
  const caption = fixture.resultText || fixture.name;
  return (
    <Tappable
      aria-label={dotted(
        heading,
        fixture.a.name,
        fixture.b.name,
        caption,
        fixture.court,
        isPinned && t('Moved by you'),
        isClashing && t('match::Clashes'),
      )}
      onPress={onPress}
      style={[
        frame,
        styles.tile,
        {
          backgroundColor: isChosen ? colors.court : tint,
          borderColor: isChosen ? colors.ball : isClashing ? colors.error : tint,
        },
      ]}
    >
      <Lines
        fixture={fixture}
        a={sideName(match, 'a')}
        b={sideName(match, 'b')}
        heading={heading}
        caption={caption}
        isChosen={isChosen}
        isPinned={isPinned}
        isClashing={isClashing}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    overflow: 'hidden',
  },
  // A side's two lines sit closer than the two sides do.
  side: { lineHeight: 16 },
});
