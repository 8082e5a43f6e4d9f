/** A screen that is a list. It owns the loading, empty, error and offline states, and paging. */
import { t } from '@core/language';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import type { ListSource } from '@/hooks';
import { space } from '@/theme';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import StatusMessage, { type StatusMessageProps } from '../StatusMessage';
import ScreenFrame, { useContentPadding, type FrameProps } from './ScreenFrame';
import Waiting from '../Waiting';

interface Props<Item> extends FrameProps {
  source: ListSource<Item>;
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number, isLast: boolean) => ReactElement;
  empty: StatusMessageProps;
  /** Scrolls with the list, above it: filters, totals. */
  header?: ReactNode;
  /** Rows touch, to read as one table. */
  joined?: boolean;
}

interface RowProps<Item> {
  item: Item;
  index: number;
  isLast: boolean;
  draw: Props<Item>['renderItem'];
  joined?: boolean;
}

function DrawnRow<Item>({ item, index, isLast, draw, joined }: RowProps<Item>): ReactNode {
  const row = draw(item, index, isLast);
  return joined ? row : <View style={styles.apart}>{row}</View>;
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
          <ListRow
            item={item}
            index={index}
            isLast={index + 1 === items?.length}
            draw={renderItem}
            joined={joined}
          />
        )}
        ListHeaderComponent={
          header ? <View style={[styles.header, styles.apart]}>{header}</View> : null
        }
        ListEmptyComponent={items ? <StatusMessage {...empty} /> : <Waiting source={source} />}
        ListFooterComponent={
          items && source.loadMore ? (
            <View style={!source.error && onWeb?.spinner}>
              <Waiting source={source} label={t('Loading more')} />
            </View>
          ) : null
        }
        onEndReached={source.loadMore}
        onEndReachedThreshold={1}
        windowSize={5}
        refreshing={isPulled}
        onRefresh={refresh}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[onWeb?.rows, padding]}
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

const onWeb = Platform.select<Record<'rows' | 'spinner', object>>({
  web: {
    // In a flex column, a browser lays out every row again whenever one comes or goes.
    rows: { display: 'block' },
    // Out of view it would otherwise keep turning, and the page would never rest.
    // eslint-disable-next-line letcord/translated-text -- CSS
    spinner: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 100px' },
  },
});
