import { buildWindBarbPath } from './windBarb';

it.each([
  [2, [0, 0, 0]],
  [3, [0, 0, 1]],
  [14, [0, 1, 1]],
  [30, [0, 3, 0]],
  [48, [1, 0, 0]],
  [115, [2, 1, 1]],
])('draws %d kt with %j pennants, full feathers and half feathers', (speedKt, expectedCounts) => {
  const path = buildWindBarbPath(speedKt);

  const counts = ['Z', 'l8 ', 'l4 '].map((command) => path.split(command).length - 1);
  expect(counts).toEqual(expectedCounts);
});
