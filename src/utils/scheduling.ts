export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Lets touches and timers run. `setImmediate` does not: React Native makes it a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return waitForDuration(0);
}

/** Processes the items in order, loading the input of the next while the current one is processed. */
export async function processWithPrefetch<Item, Input>(
  items: Item[],
  loadInput: (item: Item) => Promise<Input>,
  processItem: (item: Item, input: Input) => Promise<void>,
): Promise<void> {
  let prefetchedInput: Promise<Input> | undefined;
  for (const [index, item] of items.entries()) {
    const input = await (prefetchedInput ?? loadInput(item));
    const nextItem = items[index + 1];
    prefetchedInput = nextItem === undefined ? undefined : loadInput(nextItem);
    // A failed load is thrown by the next iteration; this only marks it as handled until then.
    prefetchedInput?.catch(() => undefined);
    await processItem(item, input);
  }
}
