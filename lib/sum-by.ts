export function sumBy<Item>(items: readonly Item[], getAmount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getAmount(item), 0);
}
