/** Who would be in each group, or meet in the first round, if the draw were made now. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { groupName, placeInBracket, splitIntoGroups } from '@core/tournament';
import { chunk, compact, keyBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Panel, Row, AppText } from '../../common';

interface Props {
  event: Tournament;
  /** In seed order. */
  entryIds: string[];
}

export default function DrawPreview({ event, entryIds }: Props): ReactNode {
  const entries = keyBy(event.entries, ({ id }) => id);
  const isKnockout = event.format === 'knockout';
  const boxes = isKnockout
    ? chunk(placeInBracket(entryIds), 2).map(compact)
    : splitIntoGroups(entryIds, event.groupSize);

  function seedLabel(id: string): string {
    const seed = event.seeding === 'hand' ? entries[id]?.seed : entryIds.indexOf(id) + 1;
    return seed ? t('Seed {seed}', { seed }) : '';
  }

  return boxes.map((ids, at) => (
    <Panel key={at} title={isKnockout ? undefined : groupName(at)} style={styles.box}>
      {ids.map((id) => (
        <Row key={id}>
          <AppText grow variant="bodyLarge">
            {entries[id]?.name}
          </AppText>
          <AppText variant="bodySmall" tone="muted">
            {seedLabel(id)}
          </AppText>
        </Row>
      ))}
      {ids.length === 1 && <AppText tone="muted">{t('Bye')}</AppText>}
    </Panel>
  ));
}

const styles = StyleSheet.create({ box: { gap: space.xs, paddingVertical: space.md } });
