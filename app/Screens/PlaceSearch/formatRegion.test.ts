import { formatRegion } from './formatRegion';

const TOWN = { id: '1', name: 'Franklin', district: 'Sussex', region: 'New Jersey', country: 'US' };

it('adds the district when a region has two towns of one name', () => {
  expect(formatRegion(TOWN, [TOWN, { ...TOWN, id: '2' }])).toBe('Sussex, New Jersey, US');
});

it('omits the district of a unique town', () => {
  expect(formatRegion(TOWN, [TOWN])).toBe('New Jersey, US');
});
