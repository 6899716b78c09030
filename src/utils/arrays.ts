export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return splitByWeight(items, chunkSize, () => 1);
}

/** Keeps the order. An item heavier than `maxWeight` gets a group of its own. */
export function splitByWeight<Item>(
  items: readonly Item[],
  maxWeight: number,
  getWeight: (item: Item) => number,
): Item[][] {
  const groups: Item[][] = [];
  let currentGroup: Item[] = [];
  let currentWeight = 0;
  for (const item of items) {
    const itemWeight = getWeight(item);
    if (groups.length === 0 || currentWeight + itemWeight > maxWeight) {
      currentGroup = [];
      currentWeight = 0;
      groups.push(currentGroup);
    }
    currentGroup.push(item);
    currentWeight += itemWeight;
  }
  return groups;
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
