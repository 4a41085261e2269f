import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { pressControl } from '@Dev/testing/interactions';
import { createRadarServices, openRadar } from '@Dev/testing/radarScreen';
import { createNativeMap } from '@Services/Native/nativeMap';

jest.mock('react-native-maps', () => jest.requireActual('@Dev/fakes/fakeReactNativeMaps'));

const INSIDE_WARNING = { nativeEvent: { coordinate: { latitude: 39.1, longitude: -94.6 } } };

const getMap = () => screen.getByTestId('google-map');
const listMountedMaps = () =>
  screen.queryAllByTestId('google-map', { includeHiddenElements: true });

async function openNativeRadar(platform = 'ios') {
  const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
  const services = { ...createRadarServices(), map: createNativeMap() };
  platformProperty.restore();
  services.http.stubRoute('/alerts/map', () => buildAlertsResponse([buildAlert()]));
  await openRadar(services);
}

describe('Radar with the react-native-maps adapter', () => {
  it('opens Alert detail for a map press inside a polygon', async () => {
    await openNativeRadar();

    await fireEvent(getMap(), 'press', INSIDE_WARNING);

    expect(await screen.findByText('Go indoors now.')).toBeOnTheScreen();
  });

  it('opens Alert detail for a press on the place marker inside a polygon', async () => {
    await openNativeRadar('android');

    await fireEvent(screen.getByTestId('marker', { includeHiddenElements: true }), 'press');

    expect(await screen.findByText('Go indoors now.')).toBeOnTheScreen();
  });

  it('opens the place form for a long press', async () => {
    await openNativeRadar();

    await fireEvent(getMap(), 'longPress', INSIDE_WARNING);

    expect(await screen.findByText('Add this place')).toBeOnTheScreen();
  });

  it('mounts only the map of the focused screen on Android', async () => {
    await openNativeRadar('android');

    expect(listMountedMaps()).toHaveLength(1);
  });

  it('remounts the map with its last camera on Android', async () => {
    await openNativeRadar('android');
    const expectedCamera = { center: { latitude: 41, longitude: -96 }, zoom: 8.3 };
    await fireEvent(getMap(), 'gestureEnd', expectedCamera);

    await pressControl('Dashboard', 'tab');
    await pressControl('Radar', 'tab');

    expect(getMap().props.initialCamera).toMatchObject(expectedCamera);
  });
});
