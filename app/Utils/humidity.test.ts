import { computeDewPointC, computeRelativeHumidityPct } from './humidity';

it('computes relative humidity with the Magnus formula', () => {
  expect(computeRelativeHumidityPct(20, 10)).toBeCloseTo(52.5, 1);
});

it('computes the dew point with the Magnus formula', () => {
  expect(computeDewPointC(20, 52.5)).toBeCloseTo(10, 1);
});
