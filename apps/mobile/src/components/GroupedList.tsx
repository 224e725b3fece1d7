import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useContentPadding } from '../hooks/useClearance';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { CardSlice } from './Card';

/** The list lays out every entry that it is given, so it gets more only as the user scrolls. */
const FIRST_ENTRIES = 100;

/** A heading, and the rows of the card under it. */
export interface Group<Row> {
  key: string;
  rows: readonly Row[];
}

/** Groups in the order in which their keys first appear. */
export function groupBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Group<Row>[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row)) ?? [];
    groups.set(keyOf(row), group);
    group.push(row);
  }
  return [...groups].map(([key, members]) => ({ key, rows: members }));
}

type Entry<G, Row> =
  | { kind: 'heading'; key: string; group: G }
  | { kind: 'row'; key: string; row: Row; first: boolean; last: boolean };

interface Props<G, Row> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  groups: readonly (G & Group<Row>)[];
  keyOf(row: Row): string;
  renderHeading?(group: G): ReactElement;
  renderRow(row: Row): ReactElement;
}

function firstEntries<G, Row>(
  { groups, keyOf, renderHeading }: Pick<Props<G, Row>, 'groups' | 'keyOf' | 'renderHeading'>,
  limit: number,
): Entry<G, Row>[] {
  const entries: Entry<G, Row>[] = [];
  for (const group of groups) {
    if (entries.length >= limit) break;
    if (renderHeading) entries.push({ kind: 'heading', key: group.key, group });
    group.rows.slice(0, limit - entries.length).forEach((row, index) => {
      const last = index === group.rows.length - 1;
      entries.push({ kind: 'row', key: keyOf(row), row, first: index === 0, last });
    });
  }
  return entries;
}

const keyOfEntry = ({ key }: { key: string }): string => key;
const kindOfEntry = ({ kind }: { kind: string }): string => kind;
// Rows change places as their state changes, and the list must not scroll after them.
const STAY_PUT = { disabled: true };

export function GroupedList<G, Row>({
  groups,
  keyOf,
  renderHeading,
  renderRow,
  onEndReached,
  ...list
}: Props<G, Row>): ReactNode {
  // A caller that fetches page by page already keeps the list short.
  const [limit, setLimit] = useState(onEndReached ? Infinity : FIRST_ENTRIES);
  const entries = useMemo(
    () => firstEntries({ groups, keyOf, renderHeading }, limit),
    [groups, keyOf, renderHeading, limit],
  );
  const renderItem = useCallback<ListRenderItem<Entry<G, Row>>>(
    ({ item }) =>
      item.kind === 'heading' ? (
        (renderHeading?.(item.group) ?? null)
      ) : (
        <CardSlice first={item.first} last={item.last}>
          {renderRow(item.row)}
        </CardSlice>
      ),
    [renderHeading, renderRow],
  );

  return (
    <FlashList
      {...list}
      {...useScrollEdge()}
      data={entries}
      renderItem={renderItem}
      keyExtractor={keyOfEntry}
      getItemType={kindOfEntry}
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={useContentPadding()}
      onEndReachedThreshold={3}
      onEndReached={onEndReached ?? (() => setLimit(Math.max(limit, entries.length * 2)))}
    />
  );
}
