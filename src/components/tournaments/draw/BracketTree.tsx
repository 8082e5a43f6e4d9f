/** Rounds side by side, each pair of matches joined to the one that it feeds. */
import type { Tournament } from '@core/api/tournamentShapes';
import type { RoundView } from '@core/tournament';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space, useColors } from '@/theme';
import { Column, AppText } from '../../common';
import FixtureTile from './FixtureTile';

interface Props {
  event: Tournament;
  /** Each has half the fixtures of the one before. */
  rounds: RoundView[];
}

const TILE_WIDTHS = { singles: 248, doubles: 296 };
const SLOT_HEIGHTS = { singles: 88, doubles: 140 };
const CONNECTOR_WIDTH = 28;
const BEND = 8;

/** Joins the middles of a slot's two halves to its own. */
function Connector({ height }: { height: number }): ReactNode {
  const { outline } = useColors();
  const [middle, top, bottom] = [CONNECTOR_WIDTH / 2, height / 4, (height * 3) / 4];
  const branches = `M0 ${top}H${middle - BEND}q${BEND} 0 ${BEND} ${BEND}V${bottom - BEND}q0 ${BEND} ${-BEND} ${BEND}H0`;
  return (
    <Svg width={CONNECTOR_WIDTH} height={height} aria-hidden>
      <Path
        d={`${branches}M${middle} ${height / 2}H${CONNECTOR_WIDTH}`}
        stroke={outline}
        strokeWidth={1.5}
        fill="none"
      />
    </Svg>
  );
}

export default function BracketTree({ event, rounds }: Props): ReactNode {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const width = TILE_WIDTHS[event.discipline] * scale;
  // The first round fills a phone, so the others can follow its paint.
  const drawn = useDeferredValue(rounds.length, 1);
  return (
    <ScrollView horizontal tabIndex={0} style={styles.scroller} contentContainerStyle={styles.tree}>
      {rounds.slice(0, drawn).map(({ name, fixtures }, depth) => {
        const height = SLOT_HEIGHTS[event.discipline] * scale * 2 ** depth;
        return (
          <Column key={name}>
            <AppText variant="labelLarge" tone="muted" style={depth > 0 && styles.pastConnector}>
              {name}
            </AppText>
            {fixtures.map((fixture) => (
              <View key={fixture.no} style={[styles.slot, { height }]}>
                {depth > 0 && <Connector height={height} />}
                <View style={{ width }}>
                  <FixtureTile compact event={event} fixture={fixture} />
                </View>
              </View>
            ))}
          </Column>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  tree: { paddingHorizontal: space.lg },
  pastConnector: { marginLeft: CONNECTOR_WIDTH },
  slot: { flexDirection: 'row', alignItems: 'center' },
});
