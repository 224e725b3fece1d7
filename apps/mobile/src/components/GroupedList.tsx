import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useContentPadding } from '../hooks/useClearance';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { CardSlice } from './Card';

/** The list lays out every entry that it is given, so it gets more only as the user scrolls. */
const FIRST_ENTRIES = 100;
/** Points drawn beyond each edge. It is the phones' default; a browser's is twice that. */
const DRAW_DISTANCE = 250;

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

interface Place<Row> {
  row: Row;
  first: boolean;
  last: boolean;
}

type Entry<G, Row> =
  { kind: 'heading'; key: string; group: G } | ({ kind: 'row'; key: string } & Place<Row>);

interface Props<G, Row> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  groups: readonly (G & Group<Row>)[];
  /** A change returns the list to its top. Unlike a new `key`, it keeps the rows for reuse. */
  subject?: string;
  keyOf(row: Row): string;
  /** A row that scrolls away is reused for one of the same look, so that its icons can stay. */
  lookOf?(row: Row): string | undefined;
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

type SliceProps<Row> = Place<Row> & Pick<Props<unknown, Row>, 'renderRow'>;

/** Entries are made anew at each change of the list, and most of their rows are still the same. */
function Slice<Row>({ row, first, last, renderRow }: SliceProps<Row>): ReactNode {
  return useMemo(
    () => (
      <CardSlice first={first} last={last}>
        {renderRow(row)}
      </CardSlice>
    ),
    [row, first, last, renderRow],
  );
}

const keyOfEntry = ({ key }: { key: string }): string => key;
// Rows change places as their state changes, and the list must not scroll after them.
const STAY_PUT = { disabled: true };

export function GroupedList<G, Row>({
  groups,
  subject,
  keyOf,
  lookOf,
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
        <Slice row={item.row} first={item.first} last={item.last} renderRow={renderRow} />
      ),
    [renderHeading, renderRow],
  );
  const scroller = useRef<FlashListRef<Entry<G, Row>>>(null);
  useLayoutEffect(() => scroller.current?.scrollToTop({ animated: false }), [subject]);

  return (
    <FlashList
      ref={scroller}
      {...list}
      {...useScrollEdge()}
      drawDistance={DRAW_DISTANCE}
      data={entries}
      renderItem={renderItem}
      keyExtractor={keyOfEntry}
      getItemType={(entry) => (entry.kind === 'row' && lookOf?.(entry.row)) || entry.kind}
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={useContentPadding()}
      onEndReachedThreshold={3}
      onEndReached={onEndReached ?? (() => setLimit(Math.max(limit, entries.length * 2)))}
    />
  );
}
