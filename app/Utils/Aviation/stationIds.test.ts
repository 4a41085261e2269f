import { parseStationIds } from './stationIds';

it.each([
  'KJFK,K0S9',
  'kjfk k0s9',
  'KJFK-K0S9',
  '"KJFK" → k0s9.',
  'KJFK/K0S9',
  ' KJFK,\r\n k0s9, ',
  'KJFK;K0S9 kjfk',
  'ＫＪＦＫ，\u00a0K0S9',
])('parses %j as two IDs', (text) => {
  expect(parseStationIds(text)).toEqual({ stationIds: ['KJFK', 'K0S9'], invalidTokens: [] });
});

it('returns invalid tokens as they were typed', () => {
  expect(parseStationIds('jfk KLAX KJFKX Zürich').invalidTokens).toEqual([
    'jfk',
    'KJFKX',
    'Zürich',
  ]);
});

it('replaces a resolved code with its ID', () => {
  expect(parseStationIds('lhr KJFK egll', { LHR: 'EGLL' }).stationIds).toEqual(['EGLL', 'KJFK']);
});
