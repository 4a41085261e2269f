import { DAY_MS, HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { TEST_TIME } from '@Dev/testing/testTime';

import {
  formatAge,
  formatDayAndTime,
  formatHour,
  formatLongWeekday,
  formatTime,
} from './timeFormat';
import { resolveTimeZone } from './timeZones';

const CHICAGO = { timeZone: 'America/Chicago', hourCycle: 'h12' } as const;

it.each([
  ['Asia/Tokyo', '3:41\u00a0AM GMT+9'],
  ['Asia/Kolkata', '12:11\u00a0AM GMT+5:30'],
  ['Asia/Kathmandu', '12:26\u00a0AM GMT+5:45'],
  ['America/St_Johns', '4:11\u00a0PM GMT-2:30'],
  ['America/Denver', '12:41\u00a0PM MDT'],
])('formats a time in %s', (timeZone, expectedText) => {
  expect(formatTime(TEST_TIME, { timeZone, hourCycle: 'h12' })).toBe(expectedText);
});

it.each([
  ['2027-01-14T18:00:00Z', '12:00'],
  ['2027-05-14T18:00:00Z', '12:00 CST'],
])("labels a zone at %s only if its offset differs from the device's", (instant, expectedText) => {
  expect(formatTime(instant, { timeZone: 'America/Regina', hourCycle: 'h24' })).toBe(expectedText);
});

it('omits the label for `isZoneHidden`', () => {
  expect(formatTime(TEST_TIME, { timeZone: 'UTC', hourCycle: 'h24', isZoneHidden: true })).toBe(
    '18:41',
  );
});

it('labels a whole local hour in a half-hour zone without minutes', () => {
  expect(formatHour('2027-05-14T09:30:00Z', { ...CHICAGO, timeZone: 'Asia/Kolkata' })).toBe(
    '3\u00a0PM GMT+5:30',
  );
});

it('formats midnight as 00:00 on a 24-hour clock', () => {
  expect(formatHour('2027-05-14T05:00:00Z', { ...CHICAGO, hourCycle: 'h24' })).toBe('00:00');
});

it.each([
  ['2027-03-14T07:00:00Z', '1\u00a0AM'],
  ['2027-03-14T08:00:00Z', '3\u00a0AM'],
  ['2027-11-07T06:00:00Z', '1\u00a0AM'],
  ['2027-11-07T07:00:00Z', '1\u00a0AM'],
])('applies the offset in effect at %s during a DST change', (instant, expectedText) => {
  expect(formatHour(instant, CHICAGO)).toBe(expectedText);
});

it.each([
  [0, '1:41\u00a0PM'],
  [1, 'Thu 1:41\u00a0PM'],
  [7, 'May 7 1:41\u00a0PM'],
])('identifies the day of a time %d days ago', (dayCount, expectedText) => {
  expect(formatDayAndTime(TEST_TIME - dayCount * DAY_MS, TEST_TIME, CHICAGO)).toBe(expectedText);
});

it.each([
  [-5000, 'just\u00a0now'],
  [95 * MINUTE_MS, '95\u00a0min\u00a0ago'],
  [2 * HOUR_MS, '2\u00a0h\u00a0ago'],
  [DAY_MS, '1\u00a0day\u00a0ago'],
])('formats an age of %d ms', (ageMs, expectedText) => {
  expect(formatAge(TEST_TIME - ageMs, TEST_TIME)).toBe(expectedText);
});

it('uses the UTC offset for a zone that the device does not know', () => {
  const timeZone = resolveTimeZone('Europe/Unknown', 3 * 3600);

  expect(formatTime(TEST_TIME, { timeZone, hourCycle: 'h24' })).toBe('21:41 GMT+3');
});

it('formats the long weekday of a date regardless of the device time zone', () => {
  expect(formatLongWeekday('2027-05-14')).toBe('Friday');
});
