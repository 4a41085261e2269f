import { buildMetar } from '@Dev/testing/aviationFixtures';

import { applyFill, cancelFill, editField, INITIAL_FORM_STATE, selectRunway } from './formState';

const FILL = {
  metar: buildMetar(),
  variationDeg: 14,
  runways: [{ id: '19', directionDeg: 190, north: 'magnetic' }],
};
const FILL_WITHOUT_VARIATION = { ...FILL, variationDeg: null };

const editWhilePending = (name, text) =>
  editField(INITIAL_FORM_STATE, { name, text, isFillPending: true });

it.each(Object.keys(INITIAL_FORM_STATE.texts))('keeps %s typed while the fill loads', (name) => {
  expect(applyFill(editWhilePending(name, '045'), FILL).texts[name]).toBe('045');
});

it.each([
  ['206', FILL],
  ['', FILL_WITHOUT_VARIATION],
])('fills a 220° true wind as %j beside a typed magnetic heading', (windDirection, fill) => {
  const state = applyFill(editWhilePending('runwayHeading', '090'), fill);

  expect(state).toMatchObject({ north: 'magnetic', texts: { windDirection } });
});

it('replaces a value that was typed during an earlier, failed fill', () => {
  const state = cancelFill(editWhilePending('windSpeed', '5'));

  expect(applyFill(state, FILL).texts.windSpeed).toBe('14');
});

it('fills a magnetic runway where the variation is 0', () => {
  const state = applyFill(INITIAL_FORM_STATE, { ...FILL, variationDeg: 0 });

  expect(state).toMatchObject({ runwayId: '19', texts: { runwayHeading: '190' } });
});

it('clears the true wind when a magnetic runway is selected without a variation', () => {
  const state = selectRunway(applyFill(INITIAL_FORM_STATE, FILL_WITHOUT_VARIATION), '19');

  expect(state).toMatchObject({
    north: 'magnetic',
    texts: { runwayHeading: '190', windDirection: '' },
  });
});
