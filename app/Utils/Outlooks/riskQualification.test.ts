import { buildAlert } from '@Dev/testing/alertFixtures';
import { buildDay } from '@Dev/testing/outlookFixtures';

import { qualifyRisk } from './riskQualification';

const buildPlaceAlert = (overrides) => buildAlert({ relation: 'includes', ...overrides });

function getStatus(status, context) {
  const risk = { status, day: buildDay() };
  return qualifyRisk(risk, { hazard: 'severe', alerts: [], isStale: false, ...context }).status;
}

it.each([
  ['outsideAreas', 'stale'],
  ['emptyFile', 'stale'],
  ['thunderstorms', 'stale'],
  ['risk', 'risk'],
  ['unavailable', 'unavailable'],
])('maps the status %s of a stale outlook to %s', (status, expectedStatus) => {
  expect(getStatus(status, { isStale: true })).toBe(expectedStatus);
});

it.each([
  ['severe', 'Severe Thunderstorm Warning'],
  ['severe', 'Tornado Watch'],
  ['rainfall', 'Flash Flood Warning'],
  ['rainfall', 'Hurricane Warning'],
])('returns underAlert for the %s outlook during a %s', (hazard, event) => {
  const alerts = [buildPlaceAlert({ event })];

  expect(getStatus('outsideAreas', { hazard, alerts })).toBe('underAlert');
});

it.each([
  ['is for another hazard', { event: 'Flash Flood Warning' }],
  ['excludes the place', { relation: 'nearby' }],
  ['ends before the period', { expires: buildDay().validFrom }],
  ['begins after the period', { onset: buildDay().validTo }],
])('ignores an alert that %s', (_, overrides) => {
  expect(getStatus('outsideAreas', { alerts: [buildPlaceAlert(overrides)] })).toBe('outsideAreas');
});
