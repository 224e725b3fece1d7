import { useEffect, useState } from 'react';
import { onSignal } from '../world/signals';

/** A list that is read again whenever the signal comes. */
export function useListing<Item>(
  list: () => Promise<Item[]>,
  changed: 'photoAdded' | 'watchChanged',
): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    let reading = list().then(setItems);
    return onSignal(changed, () => (reading = reading.then(list).then(setItems)));
  }, [list, changed]);
  return items;
}
