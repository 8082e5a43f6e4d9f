/** Who would be in each group, or meet in the first round, if the draw were made now. */
import type { Tournament } from '@core/api/tournamentShapes';
import { groupName, placeInBracket, splitIntoGroups } from '@core/tournament';
import { chunk, compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Panel, Row, Words } from '../../common';

interface Props {
  event: Tournament;
  /** In seed order. */
  entryIds: string[];
}

export default function DrawPreview({ event, entryIds }: Props): ReactNode {
  const names = new Map(event.entries.map(({ id, name }) => [id, name]));
  const isKnockout = event.format === 'knockout';
  const boxes = isKnockout
    ? chunk(placeInBracket(entryIds), 2).map(compact)
    : splitIntoGroups(entryIds, event.groupSize);
  return boxes.map((ids, at) => (
    <Panel key={at} title={isKnockout ? undefined : groupName(at)} style={styles.box}>
      {ids.map((id) => (
        <Row key={id}>
          <Words grow variant="bodyLarge">
            {names.get(id)}
          </Words>
          <Words variant="bodySmall" tone="muted">{`Seed ${entryIds.indexOf(id) + 1}`}</Words>
        </Row>
      ))}
      {ids.length === 1 && <Words tone="muted">Bye</Words>}
    </Panel>
  ));
}

const styles = StyleSheet.create({ box: { gap: space.xs, paddingVertical: space.md } });
