import { parseStationIds } from './stationIds';

it.each(['KJFK,K0S9', 'kjfk k0s9', ' KJFK,\r\n k0s9, ', 'KJFK;K0S9 kjfk', 'ＫＪＦＫ，\u00a0K0S9'])(
  'parses %j as two IDs',
  (text) => {
    expect(parseStationIds(text)).toEqual({ stationIds: ['KJFK', 'K0S9'], invalidTokens: [] });
  },
);

it('returns invalid tokens as they were typed', () => {
  expect(parseStationIds('jfk KLAX KJFKX K-01').invalidTokens).toEqual(['jfk', 'KJFKX', 'K-01']);
});
