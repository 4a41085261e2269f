import { buildAlert, formatTestTime } from '@Dev/testing/alertFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { formatAlertPeriod, formatAlertSubject, formatAlertTitle } from './alertFormat';

const TIME_FORMAT = { timeZone: 'America/Chicago', hourCycle: 'h24' };

it.each([
  ['Flash Flood Warning', 'catastrophic', 'Flash Flood Emergency'],
  ['Tornado Warning', 'catastrophic', 'Tornado Emergency'],
  ['Severe Thunderstorm Warning', 'destructive', 'Destructive Severe Thunderstorm Warning'],
  ['Tornado Warning', 'considerable', 'Tornado Warning'],
])('titles a %s with a %s threat "%s"', (event, damageThreat, expectedTitle) => {
  expect(formatAlertTitle(buildAlert({ event, damageThreat }))).toBe(expectedTitle);
});

it.each([
  ['ICY BRIDGES TONIGHT', 'Icy Bridges Tonight'],
  ['FLOOD WARNING FOR A DAM FAILURE REMAINS IN EFFECT UNTIL 5 PM', 'For a Dam Failure'],
  ['FLOOD WARNING NOW IN EFFECT UNTIL 5 PM FOR A DAM FAILURE', 'For a Dam Failure'],
  ['FLOOD WARNING REMAINS IN EFFECT UNTIL 5 PM', undefined],
  [null, undefined],
])('formats the subject %j as %j', (subject, expectedText) => {
  expect(formatAlertSubject(buildAlert({ event: 'Flood Warning', subject }))).toBe(expectedText);
});

it.each([
  [-10, false, 'until 14:41'],
  [30, false, '14:11 to 14:41'],
  [-10, true, 'until further notice'],
  [30, true, 'from 14:11 until further notice'],
  [120, undefined, 'from 15:41 until further notice'],
])(
  'formats an onset in %i minutes with isUntilFurtherNotice %j',
  (onsetMinutes, isUntilFurtherNotice, expectedText) => {
    const alert = buildAlert({ onset: formatTestTime(onsetMinutes), isUntilFurtherNotice });

    expect(formatAlertPeriod(alert, TEST_TIME, TIME_FORMAT)).toBe(expectedText);
  },
);
