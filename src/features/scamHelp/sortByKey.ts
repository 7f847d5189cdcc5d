/** Returns a stable ascending copy of `items`. It avoids `localeCompare`, which is slow on Hermes. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => {
    const [firstKey, secondKey] = [getKey(first), getKey(second)];
    return Number(firstKey > secondKey) - Number(firstKey < secondKey);
  });
}
