import { useMemo, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { groupBy } from '@/services/collections';

import { ListHeading } from './ListHeading';

interface Props<Item, Group> extends Omit<
  FlatListProps<Item | Group>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  readonly items: readonly Item[];
  /** Must be stable. Without it there are no headings. */
  readonly groupOf?: (item: Item) => Group;
  headingOf(group: Group): string | ReactElement;
  keyOf(item: Item): string;
  rowOf(item: Item): ReactElement;
}

/** A long list under headings. It renders what is on the screen, in batches small enough not to hold up a tap. */
export function HeadedList<Item extends object, Group extends string>({
  items,
  groupOf,
  headingOf,
  keyOf,
  rowOf,
  ...list
}: Props<Item, Group>) {
  const lines = useMemo(
    (): readonly (Item | Group)[] =>
      groupOf ? [...groupBy(items, groupOf)].flatMap(([group, members]) => [group, ...members]) : items,
    [items, groupOf],
  );
  function renderLine({ item }: { item: Item | Group }) {
    if (typeof item !== 'string') return rowOf(item);
    const heading = headingOf(item);
    return typeof heading === 'string' ? <ListHeading text={heading} /> : heading;
  }
  return (
    <FlatList
      data={lines}
      keyExtractor={(line) => (typeof line === 'string' ? line : keyOf(line))}
      renderItem={renderLine}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={7}
      updateCellsBatchingPeriod={16}
      maxToRenderPerBatch={5}
      windowSize={3}
      {...list}
    />
  );
}
