import { insertItem } from './arrays';

/**
 * Copies the record with `id` from `previousRecords` to `records`, before the first of its former
 * successors. Its former index would be wrong after another deletion.
 */
export function restoreRecord<Item extends { id: string }>(
  records: Item[],
  previousRecords: Item[],
  id: string,
): Item[] {
  const previousIndex = previousRecords.findIndex((other) => other.id === id);
  const record = previousRecords[previousIndex];
  if (!record || records.some((other) => other.id === id)) return records;
  const successorIds = new Set(previousRecords.slice(previousIndex + 1).map((other) => other.id));
  const index = records.findIndex((other) => successorIds.has(other.id));
  return insertItem(records, record, index >= 0 ? index : records.length);
}
