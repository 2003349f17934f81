import { useState } from 'react';

interface Selection<Item> {
  selectedItems: readonly Item[];
  setSelectedItems(items: readonly Item[]): void;
  toggleItem(item: Item): void;
}

export function useSelection<Item>(
  initialItems: readonly Item[],
): Selection<Item> {
  const [selectedItems, setSelectedItems] = useState(initialItems);
  return {
    selectedItems,
    setSelectedItems,
    toggleItem: item =>
      setSelectedItems(items =>
        items.includes(item)
          ? items.filter(candidate => candidate !== item)
          : [...items, item],
      ),
  };
}
