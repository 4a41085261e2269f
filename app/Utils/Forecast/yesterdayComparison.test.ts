import { describeChangeSinceYesterday } from './yesterdayComparison';

it.each([
  [25.5, 'F', '6° warmer than yesterday'],
  [32, 'C', '3° colder than yesterday'],
  [29.4, 'C', 'Same as yesterday'],
  [null, 'C', null],
])('compares 29 °C with %s °C in °%s', (yesterdayTempC, temp, expectedText) => {
  expect(describeChangeSinceYesterday({ tempC: 29, yesterdayTempC }, { temp })).toBe(expectedText);
});
