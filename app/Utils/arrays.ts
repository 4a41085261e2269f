import { clampNumber } from './numbers';

export function insertItem<Item>(items: readonly Item[], item: Item, index: number): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  const movedItems = result.splice(fromIndex, 1);
  result.splice(clampNumber(toIndex, 0, result.length), 0, ...movedItems);
  return result;
}
