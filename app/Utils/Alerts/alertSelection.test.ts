import { buildAlert, formatTestTime } from '@Dev/testing/alertFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { filterActiveAlerts, sortAlerts } from './alertSelection';

it('excludes an alert from the instant of its expiry', () => {
  const alerts = [-1, 0, 1].map((minutes) => buildAlert({ expires: formatTestTime(minutes) }));

  expect(filterActiveAlerts(alerts, TEST_TIME)).toEqual([alerts[2]]);
});

it('sorts by severity and then by onset, with an unknown severity last', () => {
  const alerts = [
    buildAlert({ id: 'unknown', severity: 'Catastrophic' }),
    buildAlert({ id: 'later', onset: formatTestTime(30) }),
    buildAlert({ id: 'earlier', onset: formatTestTime(-30) }),
    buildAlert({ id: 'extreme', severity: 'Extreme', onset: formatTestTime(45) }),
  ];

  expect(sortAlerts(alerts).map(({ id }) => id)).toEqual([
    'extreme',
    'earlier',
    'later',
    'unknown',
  ]);
});
