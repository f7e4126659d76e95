import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../constants/theme';
import useScrollLayout from '../hooks/useScrollLayout';
import Button from './Button';
import Column from './Column';
import QueryState from './QueryState';
import ScreenFrame from './ScreenFrame';
import SidePanels from './SidePanels';

const NONE = [];

/** Memoized, because the list renders its mounted rows again whenever scrolling adds one. */
const ListRow = memo(function ListRow({ item, index, isLast, heading, renderItem }) {
  return (
    <View style={[styles.row, index === 0 && styles.first, isLast && styles.last]}>
      {heading}
      {renderItem(item, index)}
    </View>
  );
});

/**
 * A page whose content is one virtualised list, drawn as a card of rows. It takes Screen's props too.
 * The rows are `items`, or those of `query` (useApiQuery or usePagedQuery), which brings the loading,
 * failed and offline states, paging and pull to refresh. `top` goes above the card, `heading` on its
 * first row and `bottom` below it; `empty` shows when there are no rows.
 */
export default function ListScreen({
  query,
  items = query?.data?.items ?? NONE,
  keyOf = (item) => item.id,
  renderItem,
  top,
  heading,
  bottom,
  empty = null,
  sidebar,
  aside,
  onRefresh = query?.refetch,
  listRef,
  ...frame
}) {
  const { panels, below, scroller } = useScrollLayout({
    narrow: frame.narrow,
    sidebar,
    aside,
    onRefresh,
  });
  const loadMore = () => query?.hasNextPage && !query.isFetching && query.fetchNextPage();

  return (
    <ScreenFrame {...frame}>
      <SidePanels {...panels}>
        <FlatList
          {...scroller}
          ref={listRef}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => (
            <ListRow
              item={item}
              index={index}
              isLast={index === items.length - 1}
              heading={index === 0 && heading}
              renderItem={renderItem}
            />
          )}
          ListHeaderComponent={top ? <Column style={styles.top}>{top}</Column> : null}
          ListHeaderComponentStyle={styles.above}
          ListEmptyComponent={
            <View>{query ? <QueryState query={query}>{() => empty}</QueryState> : empty}</View>
          }
          ListFooterComponent={
            <Column style={[styles.bottom, query?.isLoading && styles.hidden]}>
              {query?.hasNextPage && (
                <Button
                  title="Show more"
                  variant="plain"
                  loading={query.isFetchingNextPage}
                  onPress={loadMore}
                />
              )}
              {bottom}
              {below}
            </Column>
          }
          onEndReached={() => !query?.isError && loadMore()}
          onEndReachedThreshold={1}
          initialNumToRender={12}
          windowSize={5}
          // On Android, clipping takes the focus from a quantity being typed.
          removeClippedSubviews={false}
        />
      </SidePanels>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    overflow: 'hidden',
    backgroundColor: Colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: Colors.border,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: Radius.md, borderTopRightRadius: Radius.md },
  last: { borderBottomLeftRadius: Radius.md, borderBottomRightRadius: Radius.md },
  above: { zIndex: 1 },
  top: { marginBottom: Space.md },
  bottom: { marginTop: Space.md },
  // The footer waits for the rows, which would otherwise push it down.
  hidden: { display: 'none' },
});
