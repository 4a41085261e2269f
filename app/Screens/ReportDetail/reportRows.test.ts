import { buildReportText } from '@Dev/testing/aviationFixtures';

import { buildGroupRows } from './reportRows';

function getLinesByLabel(groupRows) {
  const rows = buildGroupRows(buildReportText(groupRows).groups);
  return Object.fromEntries(rows.map(({ label, lines }) => [label, lines]));
}

it('keeps a trend out of the observed values', () => {
  const linesByLabel = getLinesByLabel([
    ['9999', 'visibility', 'Visibility 10 km or more'],
    ['TEMPO', 'change', 'Expected temporarily', { section: 'trend' }],
    ['3000', 'visibility', 'Visibility 3,000 m', { section: 'trend' }],
  ]);

  expect(linesByLabel).toEqual({
    Visibility: ['10 km or more'],
    Trend: ['Expected temporarily', 'Visibility 3,000 m'],
  });
});

it('lists a group of an unknown kind under Other', () => {
  expect(getLinesByLabel([['ASH', 'ash', 'Ash cloud']])).toEqual({ Other: ['Ash cloud'] });
});
