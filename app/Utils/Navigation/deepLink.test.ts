import { parseDeepLink } from './deepLink';

const DESTINATION_NAMES = ['Forecast', 'Radar'];

it.each([
  ['echotop://radar', 'Radar', null],
  ['Echotop:///RADAR/', 'Radar', null],
  ['echotop://current', 'CurrentDetail', null],
  ['echotop://forecast?source=widget&placeId=39.1%2C-94.6#top', 'Forecast', '39.1,-94.6'],
])('parses %s', (url, routeName, placeId) => {
  expect(parseDeepLink(url, DESTINATION_NAMES)).toEqual({ routeName, placeId });
});

it.each(['', 'echotop://', 'echotop://placeeditor', 'echotop://radar/1', 'https://radar'])(
  'returns null for "%s"',
  (url) => {
    expect(parseDeepLink(url, DESTINATION_NAMES)).toBeNull();
  },
);
