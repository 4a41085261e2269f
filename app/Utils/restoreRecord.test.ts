import { restoreRecord } from './restoreRecord';

const ORDERS = ['abc', 'acb', 'bac', 'bca', 'cab', 'cba'];

const buildRecords = (ids) => [...ids].map((id) => ({ id }));

it.each(ORDERS.flatMap((deletedIds) => ORDERS.map((restoredIds) => [deletedIds, restoredIds])))(
  'returns the original order after deleting %s and restoring %s',
  (deletedIds, restoredIds) => {
    let records = buildRecords('abcd');
    const previousRecordsById = {};
    for (const id of deletedIds) {
      previousRecordsById[id] = records;
      records = records.filter((record) => record.id !== id);
    }

    for (const id of restoredIds) records = restoreRecord(records, previousRecordsById[id], id);

    expect(records).toEqual(buildRecords('abcd'));
  },
);

it('does not duplicate a record that was added again', () => {
  expect(restoreRecord(buildRecords('ba'), buildRecords('ab'), 'a')).toEqual(buildRecords('ba'));
});
