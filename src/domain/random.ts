/** Returns a number in [0, 1), like `Math.random`. */
export type GetRandomNumber = () => number;

/** Yields `items` in random order, drawing each one only when it is needed. */
export function* drawItems<Item>(
  items: readonly Item[],
  getRandomNumber: GetRandomNumber,
): Generator<Item> {
  const remainingItems = [...items];
  while (remainingItems.length > 0) {
    yield* remainingItems.splice(Math.floor(getRandomNumber() * remainingItems.length), 1);
  }
}

export function shuffleItems<Item>(
  items: readonly Item[],
  getRandomNumber: GetRandomNumber,
): Item[] {
  return [...drawItems(items, getRandomNumber)];
}
