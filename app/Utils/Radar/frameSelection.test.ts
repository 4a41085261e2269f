import { formatTestTime } from '@Dev/testing/alertFixtures';
import type { MapFrame } from '@Types/imagery';

import { findNearestIndex, findPresentIndex, retainPausedFrame } from './frameSelection';

const buildFrame = (minutes, overrides = {}): MapFrame => ({
  id: `${minutes}`,
  layerId: 'conus',
  time: formatTestTime(minutes),
  isForecast: minutes > 0,
  state: 'ready',
  urlTemplate: `/tiles/${minutes}`,
  ...overrides,
});

const FRAMES = [buildFrame(-10), buildFrame(0), buildFrame(10)];

describe('findPresentIndex', () => {
  it('excludes forecast frames and frames that are loading', () => {
    expect(findPresentIndex([FRAMES[0], buildFrame(0, { state: 'loading' }), FRAMES[2]])).toBe(0);
  });
});

describe('findNearestIndex', () => {
  it('returns the frame nearest to an unlisted time', () => {
    expect(findNearestIndex(FRAMES, formatTestTime(-3))).toBe(1);
  });
});

describe('retainPausedFrame', () => {
  it('inserts an unlisted frame in order of time', () => {
    const frameIds = retainPausedFrame(FRAMES, buildFrame(-2)).map(({ id }) => id);

    expect(frameIds).toEqual(['-10', '-2', '0', '10']);
  });

  it.each([
    ['loading', '/tiles/10'],
    ['ready', '/tiles/newer'],
  ])('with a %s newer forecast of the same time, uses %s', (state, expectedUrl) => {
    const frames = [buildFrame(10, { state, urlTemplate: '/tiles/newer' })];

    expect(retainPausedFrame(frames, buildFrame(10))).toMatchObject([{ urlTemplate: expectedUrl }]);
  });

  it('omits a frame of another layer', () => {
    expect(retainPausedFrame(FRAMES, buildFrame(-2, { layerId: 'iem' }))).toEqual(FRAMES);
  });
});
