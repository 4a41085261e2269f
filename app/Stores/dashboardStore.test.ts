import { createLayout, dashboardStore, isTileType, listVisibleCardTypes } from './dashboardStore';

const readVisibleTypes = (cards) =>
  listVisibleCardTypes(dashboardStore.schema.parse({ cards }).cards);

const { cards } = createLayout(['radar', 'current']);

it('appends a card type that the stored layout predates', () => {
  const earlierCards = cards.filter(({ type }) => type !== 'aviation');

  expect(readVisibleTypes(earlierCards)).toEqual(['radar', 'current', 'aviation']);
});

it('inserts a new card type below the current conditions, in default order', () => {
  const layout = createLayout(['radar', 'current', 'daily', 'alerts']);

  const types = readVisibleTypes(layout.cards.filter(({ type }) => type !== 'nextHour'));

  expect(types).toEqual(['radar', 'current', 'nextHour', 'daily', 'alerts']);
});

it('drops a card type that no longer exists', () => {
  const removedCard = { type: 'pollen', visible: true, order: 0 };

  expect(readVisibleTypes([removedCard, ...cards])).toEqual(['radar', 'current']);
});

it('lists a repeated card once', () => {
  expect(readVisibleTypes([...cards, ...cards])).toEqual(['radar', 'current']);
});

describe('a layout that predates the tiles', () => {
  const storedTypes = ['daily', 'aviation', 'current', 'hourly', 'alerts', 'radar'];
  const visibleTypes = readVisibleTypes(
    storedTypes.map((type, order) => ({ type, order, visible: type !== 'radar' })),
  );

  it('keeps its order and its hidden card', () => {
    expect(visibleTypes.filter((type) => storedTypes.includes(type))).toEqual(
      storedTypes.slice(0, -1),
    );
  });

  it('gains only the default tiles', () => {
    expect(visibleTypes.filter(isTileType)).toEqual([
      'airQuality',
      'uv',
      'wind',
      'pressure',
      'sun',
      'moon',
    ]);
  });
});
