import { resolveTabs } from './tabOrder';

const NAMES = ['Dashboard', 'Forecast', 'Radar', 'Aviation', 'Alerts', 'Guide'];
const DESTINATIONS = NAMES.map((name) => ({ name }));

it.each([
  ['keeps the stored order', ['Guide', 'Radar'], ['Guide', 'Radar']],
  ['ignores an unknown name', ['Guide', 'Tides', 'Radar'], ['Guide', 'Radar']],
  ['ignores a repeated name', ['Guide', 'Radar', 'Guide'], ['Guide', 'Radar']],
  ['keeps at most four tabs', NAMES.slice(1), ['Forecast', 'Radar', 'Aviation', 'Alerts']],
  ['completes a single tab', ['Radar'], ['Radar', 'Dashboard', 'Forecast', 'Aviation']],
  ['uses the defaults without a valid name', ['Tides'], NAMES.slice(0, 4)],
])('%s', (_, tabOrder, expectedNames) => {
  expect(resolveTabs(tabOrder, DESTINATIONS).map(({ name }) => name)).toEqual(expectedNames);
});
