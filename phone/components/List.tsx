import type { Page } from '@carwash/core/api/fields';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { StyleSheet, View } from 'react-native';
import { useIsCovered } from '@/hooks/useIsCovered';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { space } from '@/theme';
import { Loaded, type QueryState } from './Loaded';
import { useScrollPadding } from './Screen';
import { Skeleton } from './Skeleton';

interface Contents<Item> {
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  empty?: ReactNode;
}

interface Props<Item> extends Contents<Item> {
  items: readonly Item[];
  footer?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

const Gap = () => <View style={styles.gap} />;

/** A long list. It scrolls by itself, so it goes in a `<Screen scroll={false}>`. */
export function List<Item extends { id: string }>(props: Props<Item>) {
  const { items, renderItem, header, empty, footer, onRefresh, onEndReached } = props;
  // Covered rows measure nothing, so a list left running would fetch every page to fill its view.
  return (
    <Freeze freeze={useIsCovered()}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={<>{empty}</>}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        contentContainerStyle={useScrollPadding()}
        refreshControl={usePullToRefresh(onRefresh)}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
      />
    </Freeze>
  );
}

interface PagedProps<Item> extends Contents<Item> {
  query: QueryState<{ pages: Page<Item>[] }> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
}

/** A `List` fed by a `readPages` endpoint. */
export function PagedList<Item extends { id: string }>(props: PagedProps<Item>) {
  const { query, header, empty, renderItem } = props;
  return (
    <List
      items={query.currentData?.pages.flatMap((page) => page.items) ?? []}
      renderItem={renderItem}
      header={
        <>
          {header}
          <Loaded query={query}>{() => null}</Loaded>
        </>
      }
      empty={query.currentData && empty}
      footer={query.isFetchingNextPage && <Skeleton heights={[72]} />}
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { gap: space.lg, paddingBottom: space.md },
  footer: { paddingTop: space.sm },
});
