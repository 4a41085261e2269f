import { buildAlert, formatTestTime } from '@Dev/testing/alertFixtures';

import { getAlertHue, selectBannerAlert, sortAlertsByThreat } from './alertThreat';

const TORNADO = { event: 'Tornado Warning', severity: 'Extreme' };
const WATCH = { event: 'Flood Watch', isImmediate: false };
const EVACUATION = { event: 'Evacuation Immediate', severity: 'Unknown' };

it.each([
  ['an emergency above a warning', { damageThreat: 'catastrophic' }, TORNADO],
  ['a tornado above a destructive storm', TORNADO, { damageThreat: 'destructive' }],
  [
    'destructive above considerable',
    { damageThreat: 'destructive' },
    { damageThreat: 'considerable' },
  ],
  [
    'considerable above an unknown threat',
    { damageThreat: 'considerable' },
    { damageThreat: 'other' },
  ],
  [
    'observed above radar indicated',
    { tornadoDetection: 'observed' },
    { tornadoDetection: 'radarIndicated' },
  ],
  ['an evacuation above a statement', EVACUATION, { severity: 'Moderate', isImmediate: false }],
  ['an immediate warning above an extreme watch', {}, { ...WATCH, severity: 'Extreme' }],
  ['an expected warning above a watch', { isImmediate: false }, WATCH],
  ['a new warning above an old one', {}, { onset: formatTestTime(-3000) }],
])('ranks %s', (_, higherFields, lowerFields) => {
  const [higher, lower] = [buildAlert(higherFields), buildAlert(lowerFields)];

  expect(sortAlertsByThreat([lower, higher])).toEqual([higher, lower]);
});

it.each([
  [{ damageThreat: 'catastrophic' }, 'red'],
  [EVACUATION, 'orange'],
  [{ severity: 'Unknown', isImmediate: false }, 'gray'],
])('gives %j the hue %s', (fields, expectedHue) => {
  expect(getAlertHue(buildAlert(fields))).toBe(expectedHue);
});

describe('selectBannerAlert', () => {
  const watch = { ...buildAlert(WATCH), relation: 'includes' };

  it('prefers a warning that may include the place to a watch', () => {
    const warning = { ...buildAlert(), relation: 'mayInclude' };

    expect(selectBannerAlert([watch, warning])).toBe(warning);
  });

  it('prefers an alert for the place to a nearby one', () => {
    expect(selectBannerAlert([{ ...buildAlert(), relation: 'nearby' }, watch])).toBe(watch);
  });

  it('returns a nearby alert when there is no other', () => {
    const warning = { ...buildAlert(), relation: 'nearby' };

    expect(selectBannerAlert([warning])).toBe(warning);
  });
});
