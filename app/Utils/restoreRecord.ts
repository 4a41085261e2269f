import { insertItem } from './arrays';

/**
 * Only the list that precedes the earlier of two deletions contains both records. It is retained
 * for a restored record, so that the deletions can be undone in any order.
 */
const predecessorIdsByRecord = new WeakMap<object, unknown[]>();

/**
 * Copies the record whose `key` equals `id` from `previousRecords` to `records`, before the first
 * of its former successors. Its former index would be wrong after another deletion.
 */
export function restoreRecordByKey<Item extends object>(
  records: Item[],
  previousRecords: Item[],
  { key, id }: { key: keyof Item; id: string },
): Item[] {
  const previousIds: unknown[] = previousRecords.map((other) => other[key]);
  const previousIndex = previousIds.indexOf(id);
  const record = previousRecords[previousIndex];
  if (!record || records.some((other) => other[key] === id)) return records;
  predecessorIdsByRecord.set(record, previousIds.slice(0, previousIndex));

  const successorIndex = records.findIndex((other) =>
    previousIds.includes(other[key])
      ? previousIds.indexOf(other[key]) > previousIndex
      : predecessorIdsByRecord.get(other)?.includes(id),
  );
  return insertItem(records, record, successorIndex >= 0 ? successorIndex : records.length);
}

export function restoreRecord<Item extends { id: string }>(
  records: Item[],
  previousRecords: Item[],
  id: string,
): Item[] {
  return restoreRecordByKey(records, previousRecords, { key: 'id', id });
}
