import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MINUTE_MS } from '@Constants/durations';
import { buildFrames } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { createRadarServices, getVisibleTileUrls, renderRadar } from '@Dev/testing/radarScreen';
import { seedStore } from '@Dev/testing/seededServices';
import { FRAME_DURATION_MS, NEWEST_FRAME_DURATION_MS } from '@Hooks/Radar/useFrameLoop';
import { settingsStore } from '@Stores/settingsStore';

const getFrameTime = () => screen.getByTestId('frame-time');

const getMountedUrls = (services) =>
  services.map.getLatestMap().tileOverlays.map(({ urlTemplate }) => urlTemplate);

describe('Radar loop', () => {
  it('mounts every frame and shows the newest with its time and age', async () => {
    const services = await renderRadar();

    expect(getMountedUrls(services)).toHaveLength(12);
    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('T18:39')]);
    expect(getFrameTime()).toHaveTextContent('1:39 PM2 min ago');
  });

  it('stays longer on the newest frame, then restarts at the oldest', async () => {
    await renderRadar();

    await advanceTime(2 * FRAME_DURATION_MS);
    expect(getFrameTime()).toHaveTextContent(/1:39 PM/);
    await advanceTime(NEWEST_FRAME_DURATION_MS - 2 * FRAME_DURATION_MS);
    expect(getFrameTime()).toHaveTextContent(/12:44 PM/);
  });

  it('keeps the same overlays when the frame changes', async () => {
    const services = await renderRadar();
    const expectedUrls = getMountedUrls(services);

    await pressControl('Previous frame');

    expect(getMountedUrls(services)).toEqual(expectedUrls);
    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('T18:34')]);
  });

  it('pauses and wraps around on a step past the newest frame', async () => {
    await renderRadar();

    await pressControl('Next frame');
    await advanceTime(NEWEST_FRAME_DURATION_MS);

    expect(getFrameTime()).toHaveTextContent(/12:44 PM/);
  });

  it('halves the frame duration at double speed', async () => {
    await renderRadar();
    await pressControl('Next frame');
    await pressControl(/Speed 1×/);

    await pressControl('Play');
    await advanceTime(FRAME_DURATION_MS / 2);

    expect(getFrameTime()).toHaveTextContent(/12:49 PM/);
  });

  it('selects the frame under a drag on the scrubber', async () => {
    await renderRadar();
    await fireEvent(screen.getByLabelText('Frame'), 'layout', {
      nativeEvent: { layout: { width: 240 } },
    });

    await act(() =>
      fireGestureHandler(getByGestureTestId('scrubber-pan'), [{ x: 5 }, { x: 30 }, { x: 70 }]),
    );

    expect(getFrameTime()).toHaveTextContent(/12:59 PM/);
  });

  it('steps with the screen reader actions of the scrubber', async () => {
    await renderRadar();

    await fireEvent(screen.getByLabelText('Frame'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByLabelText('Frame')).toHaveAccessibilityValue({
      text: '1:34\u00a0PM, 7\u00a0min\u00a0ago',
    });
  });

  it('stops in the background and resumes in the foreground', async () => {
    const services = await renderRadar();

    await act(() => services.system.setForeground(false));
    await advanceTime(2 * NEWEST_FRAME_DURATION_MS);
    expect(getFrameTime()).toHaveTextContent(/1:39 PM/);
    await act(() => services.system.setForeground(true));
    await advanceTime(NEWEST_FRAME_DURATION_MS);
    expect(getFrameTime()).toHaveTextContent(/12:44 PM/);
  });

  it('starts paused with reduced motion and follows a new frame', async () => {
    const services = createRadarServices();
    seedStore(services, settingsStore, { reduceMotion: true });
    await renderRadar(services);

    services.http.stubRoute('/imagery/layers/conus/frames', () => buildFrames('conus', 0));
    await advanceTime(MINUTE_MS + 1000);

    expect(getFrameTime()).toHaveTextContent(/1:41 PM/);
  });

  it('keeps a paused earlier frame when the list shifts', async () => {
    const services = await renderRadar();
    await pressControl('Previous frame');

    services.http.stubRoute('/imagery/layers/conus/frames', () => buildFrames('conus', 3));
    await advanceTime(MINUTE_MS + 1000);

    expect(getMountedUrls(services)[0]).toContain('T18:44');
    expect(getFrameTime()).toHaveTextContent(/1:34 PM/);
  });
});
