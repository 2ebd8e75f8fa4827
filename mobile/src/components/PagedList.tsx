import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import { Banner } from './Banner';
import { FloatingSpinner } from './FloatingSpinner';
import { ListCell, ListRefContext } from './ListCell';
import { QueryPlaceholder, StaleDataBanner, type QueryState } from './QueryView';
import { SkeletonCards } from './Skeleton';
import { Text } from './Text';

type PagedQuery<Item> = QueryState<{ pages: { items: Item[] }[] }> & {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
  isPlaceholderData?: boolean;
};

/** A virtualized list over an infinite query, with its loading, empty, error, offline and end states. */
export function PagedList<Item>({
  query,
  subject,
  renderItem,
  empty,
  header,
  skeleton = <SkeletonCards />,
  endText = 'That’s everything.',
  hasItemGap = true,
  onRefresh = query.refetch,
  scrollResetKey,
}: {
  query: PagedQuery<Item>;
  /** A plural noun for messages: "jobs", "your applications". */
  subject: string;
  /** Rows are recycled and re-render when this function changes, so define it outside the component. */
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
  /** Scrolls with the list. Its children are spaced like rows. */
  header?: ReactNode;
  skeleton?: ReactElement;
  endText?: string;
  hasItemGap?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** The list scrolls to its top when this changes, such as for a new search. */
  scrollResetKey?: string;
}): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  // The previous search's rows cover a short wait, but must not pass for the answer when offline or empty.
  const isMisleading =
    query.isPlaceholderData && (query.fetchStatus === 'paused' || !query.data?.pages[0]?.items.length);
  const pages = isMisleading ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  // `fetchNextPage` would cancel a refetch in progress, so reaching the end is recorded and served when idle.
  const [itemsAtEnd, setItemsAtEnd] = useState<Item[]>();
  const { fetchNextPage } = query;
  const isNextPageDue =
    itemsAtEnd === items && query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError;
  useEffect(() => {
    if (isNextPageDue) void fetchNextPage();
  }, [isNextPageDue, itemsAtEnd, fetchNextPage]);

  return (
    <View style={styles.container}>
      <StaleDataBanner query={query} subject={subject} />
      <ListRefContext value={listRef}>
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          // No `keyExtractor`: FlashList can throw when keyed rows move as the data shrinks (Shopify/flash-list#2440).
          CellRendererComponent={ListCell}
          ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListEmptyComponent={pages ? empty : <QueryPlaceholder query={query} subject={subject} skeleton={skeleton} />}
          ListFooterComponent={
            items.length > 0 ? (
              <View style={styles.footer}>
                <ListEnd query={query} endText={endText} />
              </View>
            ) : null
          }
          onEndReached={() => setItemsAtEnd(items)}
          onEndReachedThreshold={1}
          // The default anchors the first visible row, which would leave a new first row hidden above it.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: spacing.page,
            paddingTop: spacing.sm,
            paddingBottom: spacing.lg + bottomInset,
          }}
        />
      </ListRefContext>
      {query.isPlaceholderData && pages && <FloatingSpinner label={`Loading ${subject}`} />}
    </View>
  );
}

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

function ListEnd({ query, endText }: { query: PagedQuery<unknown>; endText: string }): ReactElement {
  if (query.isFetchNextPageError && query.fetchStatus === 'idle') {
    return (
      <Banner
        tone="red"
        icon="alert-circle-outline"
        message="Couldn’t load more."
        action={{ label: 'Retry', onPress: () => void query.fetchNextPage() }}
      />
    );
  }
  if (query.hasNextPage && query.fetchStatus !== 'paused') return <SkeletonCards count={1} />;
  return (
    <Text variant="caption" color="muted" align="center">
      {query.hasNextPage ? 'Connect to see more.' : endText}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  gap: { height: spacing.gap },
  footer: { paddingTop: spacing.gap },
});
