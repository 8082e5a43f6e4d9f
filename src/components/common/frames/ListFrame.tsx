/** A screen that is a list. It owns the loading, empty, error and offline states, and paging. */
import { t } from '@core/language';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListSource } from '@/hooks';
import { space } from '@/theme';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import StatusMessage, { type StatusMessageProps } from '../StatusMessage';
import ScreenFrame, { useContentPadding, type FrameProps } from './ScreenFrame';
import Waiting from '../Waiting';

interface Props<Item> extends FrameProps {
  source: ListSource<Item>;
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: StatusMessageProps;
  /** Scrolls with the list, above it: filters, totals. */
  header?: ReactNode;
  /** Rows touch, to read as one table. */
  joined?: boolean;
}

interface RowProps<Item> {
  item: Item;
  index: number;
  draw: Props<Item>['renderItem'];
  joined?: boolean;
}

function DrawnRow<Item>({ item, index, draw, joined }: RowProps<Item>): ReactNode {
  return joined ? draw(item, index) : <View style={styles.apart}>{draw(item, index)}</View>;
}

// On the web, a list would otherwise draw every row again whenever scrolling brings in another.
const ListRow = memo(DrawnRow) as typeof DrawnRow;

export default function ListFrame<Item>({
  source,
  keyOf,
  renderItem,
  empty,
  header,
  joined,
  ...frame
}: Props<Item>): ReactNode {
  const padding = useContentPadding();
  const [isPulled, setPulled] = useState(false);
  const items = isWithdrawn(source.error) ? undefined : source.items;

  async function refresh(): Promise<void> {
    setPulled(true);
    await source.refetch();
    setPulled(false);
  }

  return (
    <ScreenFrame {...frame}>
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <ListRow item={item} index={index} draw={renderItem} joined={joined} />
        )}
        ListHeaderComponent={
          header ? <View style={[styles.header, styles.apart]}>{header}</View> : null
        }
        ListEmptyComponent={items ? <StatusMessage {...empty} /> : <Waiting source={source} />}
        ListFooterComponent={
          items && source.loadMore ? <Waiting source={source} label={t('Loading more')} /> : null
        }
        onEndReached={source.loadMore}
        onEndReachedThreshold={1}
        windowSize={5}
        refreshing={isPulled}
        onRefresh={refresh}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  // Not a `gap`: the list places rows it hasn't drawn by their mean height, so space outside the
  // rows would add up, and far down it would draw ever more of them.
  apart: { paddingBottom: space.sm },
});
