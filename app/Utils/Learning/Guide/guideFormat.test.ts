import { attachUnits } from './guideFormat';

it('joins a number and its unit symbol with a no-break space', () => {
  expect(attachUnits('2 °C per 1,000 ft')).toBe('2\u00a0°C per 1,000\u00a0ft');
});

it('keeps the space before a word that starts like a unit symbol', () => {
  expect(attachUnits('20 minutes')).toBe('20 minutes');
});
