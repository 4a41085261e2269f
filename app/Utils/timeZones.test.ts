import { MINUTE_MS } from '@Constants/durations';
import { TEST_TIME } from '@Dev/testing/testTime';

import { getDeviceTimeZone, getZoneLabel } from './timeZones';

// As on Hermes, `Date` keeps the UTC offset of the earlier zone.
describe('after the device zone changes from Chicago to Denver', () => {
  beforeEach(() => {
    getDeviceTimeZone();
    jest.advanceTimersByTime(MINUTE_MS);
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { timeZone: 'America/Denver', ...options }),
      );
  });

  afterEach(() => jest.restoreAllMocks());

  it('returns the new zone', () => {
    expect(getDeviceTimeZone()).toBe('America/Denver');
  });

  it('labels a time in the earlier zone', () => {
    expect(getZoneLabel(TEST_TIME, 'America/Chicago')).toBe('CDT');
  });

  it('omits the label of a time in the new zone', () => {
    expect(getZoneLabel(TEST_TIME, 'America/Denver')).toBeUndefined();
  });
});
