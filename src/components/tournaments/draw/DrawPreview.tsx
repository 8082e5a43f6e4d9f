/** Who would be in each group, or meet in the first round. Tapping two entrants swaps them. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { formatOf } from '@core/tournament';
import swapVertical from '@iconify-icons/mdi/swap-vertical';
import { keyBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Swaps } from '@/hooks/tournaments/useSwaps';
import { radius, space, useColors } from '@/theme';
import { Action, AppText, Panel, SvgIcon, Tappable } from '../../common';
import GrowingList from '../../common/GrowingList';

interface Props {
  event: Tournament;
  swaps: Swaps;
  /** What stands after an entrant's name. */
  noteOf: (entryId: string) => ReactNode;
}

function cardsOf(event: Tournament, order: string[]): { title?: string; rows: string[] }[] {
  const { plan, groupName } = formatOf(event);
  const { groups, fixtures } = plan(order, event);
  if (groups.length > 0)
    return groups.map((rows, group) => ({
      title: groups.length > 1 ? groupName(group) : undefined,
      rows,
    }));
  return fixtures
    .map(({ a, b }) => ({
      rows: [a, b].flatMap((side) => (side.kind === 'entrant' ? side.id : [])),
    }))
    .filter(({ rows }) => rows.length > 0);
}

export default function DrawPreview({ event, swaps, noteOf }: Props): ReactNode {
  const colors = useColors();
  const entries = keyBy(event.entries, ({ id }) => id);
  const cards = cardsOf(event, swaps.order);
  return (
    <>
      <AppText tone="muted">{t('Tap two entrants to swap their places.')}</AppText>
      <GrowingList sections={cards} rowsAtOnce={8}>
        {({ title, rows }, at) => (
          <Panel key={at} role="group" aria-label={title} title={title} style={styles.card}>
            {rows.map((id) => (
              <Tappable
                key={id}
                role="checkbox"
                aria-checked={id === swaps.pickedId}
                style={[
                  styles.line,
                  id === swaps.pickedId && { backgroundColor: colors.primaryContainer },
                ]}
                onPress={() => swaps.pick(id)}
              >
                <AppText grow variant="bodyLarge">
                  {entries[id]?.name}
                </AppText>
                {noteOf(id)}
                <SvgIcon icon={swapVertical} size={20} color={colors.outline} />
              </Tappable>
            ))}
            {cards[at].rows.length === 1 && <AppText tone="muted">{t('Bye')}</AppText>}
          </Panel>
        )}
      </GrowingList>
      {swaps.isChanged && <Action kind="quiet" label={t('Undo the swaps')} onPress={swaps.reset} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.md },
  line: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
});
