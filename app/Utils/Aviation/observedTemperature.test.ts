import { selectObservedTempC } from './observedTemperature';

it.each([
  [22, 21.7, 21.7],
  [22, -21.7, 22],
  [0, null, 0],
  [null, 21.7, 21.7],
])('with body %s and T group %s, selects %s', (bodyC, preciseC, expectedC) => {
  expect(selectObservedTempC(bodyC, preciseC)).toBe(expectedC);
});
