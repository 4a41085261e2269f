import { buildAlert } from '@Dev/testing/alertFixtures';

import { listThreatLabels, selectAction } from './threatFormat';

const US_UNITS = { wind: 'mph', precipitation: 'in' };

it.each([
  [{ windGustKt: 60.8, hailSizeIn: 1 }, US_UNITS, ['70 mph wind', '1 in hail']],
  [{ hailSizeIn: 1.75 }, { precipitation: 'mm' }, ['4.4 cm hail']],
  [
    { hailSizeIn: 2.5, tornadoDetection: 'observed' },
    US_UNITS,
    ['Tornado observed', '2.5 in hail'],
  ],
  [{ damageThreat: 'considerable' }, US_UNITS, ['Considerable damage threat']],
  [{ tornadoDetection: 'unknownValue' }, US_UNITS, []],
])('labels the threats %j', (threats, units, expected) => {
  expect(listThreatLabels(buildAlert(threats), units)).toEqual(expected);
});

it.each([
  ['This is dangerous. Move to a\nbasement. Roofs will fail.', 'Move to a basement.'],
  ['TAKE COVER NOW! Go to a cellar. Avoid glass.', 'TAKE COVER NOW! Go to a cellar.'],
  ['If you see a funnel, go to a cellar. Move indoors.', 'Move indoors.'],
  ['Drivers should not cross. See the website.', 'Drivers should not cross.'],
  [null, ''],
  ['Call 555-0100. See www.example.org.', 'Call 555-0100. See www.example.org.'],
])('selects the action of %j', (instruction, expected) => {
  expect(selectAction(buildAlert({ instruction }))).toBe(expected);
});

it('selects the action of a civil alert from its description', () => {
  const alert = buildAlert({
    event: 'Civil Emergency Message',
    description: 'The creek is rising. Residents must go to high ground.',
    instruction: 'Call 555-0100 for information.',
  });

  expect(selectAction(alert)).toBe('Residents must go to high ground.');
});
