import {
  findStationByCode,
  parseRouteCodes,
  validateRoute,
  validateRouteCodes,
} from './routeInput';

const STATIONS = [
  { icao: 'KMKC', iata: 'MKC', lat: 39.12, lon: -94.59, elevationM: 231 },
  { icao: 'KDEN', iata: 'DEN', lat: 39.86, lon: -104.67, elevationM: 1656 },
  { icao: 'PASY', iata: 'SYA', lat: 52.71, lon: 174.11, elevationM: 30 },
  { icao: 'PADK', iata: 'ADK', lat: 51.88, lon: -176.65, elevationM: 6 },
];

function validateText(text, altitudeFt = 7500) {
  const codes = parseRouteCodes(text);
  const stations = codes.map((code) => findStationByCode(code, STATIONS));
  return validateRouteCodes(codes) ?? validateRoute(codes, stations, altitudeFt)?.message;
}

it.each(['kmkc, kden', ' KMKC-KDEN ', 'kmkc to kden', 'KMKC DCT KDEN', 'KMKC → KDEN'])(
  'parses %s',
  (text) => {
    expect(parseRouteCodes(text)).toEqual(['KMKC', 'KDEN']);
  },
);

it.each([
  ['KMKC', /^Enter 2 to 6 airports/],
  ['AAA BBB CCC DDD EEE FFF GGG', /^Enter 2 to 6 airports/],
  ['KMKC Denver', /^“DENVER” isn’t an airport code/],
  ['KMKC ZZZZ', /^No reporting airport has the code “ZZZZ”/],
  ['KMKC KDEN KMKC', /^KMKC is in the route twice/],
  ['MKC KDEN KMKC', /^KMKC is in the route twice/],
  ['KMKC PADK', /^This route is 3,\d{3} nm. The limit is 1,500 nm/],
])('rejects %s', (text, expectedMessage) => {
  expect(validateText(text)).toMatch(expectedMessage);
});

it('rejects an altitude below an airport', () => {
  expect(validateText('KMKC KDEN', 4500)).toBe('KDEN is at 5,433 ft. Enter a higher altitude.');
});

it('accepts a short route across the antimeridian', () => {
  expect(validateText('PASY ADK')).toBeUndefined();
});
