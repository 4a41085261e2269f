import { fireEvent, render, screen } from '@testing-library/react-native';
import { cloneElement } from 'react';

import { MAP_PALETTES } from '@Constants/mapStyles';
import { nativeCalls } from '@Dev/fakes/fakeReactNativeMaps';

import { convertToBounds } from './mapConversions';
import { createNativeMap } from './nativeMap';

jest.mock('react-native-maps', () => jest.requireActual('@Dev/fakes/fakeReactNativeMaps'));

const { MapView } = createNativeMap();

function buildMap(opacitiesByUrl, polygonIds = [], markers = []) {
  const tileOverlays = Object.entries(opacitiesByUrl).map(([urlTemplate, opacity]) => ({
    urlTemplate,
    opacity,
  }));
  return (
    <MapView
      initialCamera={{ center: { lat: 39.1, lon: -94.6 }, zoom: 7 }}
      palette={MAP_PALETTES.dark}
      insets={{ top: 100, bottom: 200 }}
      tileOverlays={tileOverlays}
      polygons={polygonIds.map((id) => ({ id, parts: [[]] }))}
      lines={[]}
      markers={markers}
      isInteractive
    />
  );
}

// At zoom 7, 0.1° of longitude is 9 points.
function buildMarker(label, lon) {
  return { id: label, label, coordinates: { lat: 39.1, lon }, content: null, onPress: jest.fn() };
}

function pressMap(longitude) {
  const nativeEvent = { coordinate: { latitude: 39.1, longitude } };
  return fireEvent(screen.getByTestId('google-map'), 'press', { nativeEvent });
}

describe('native map markers', () => {
  it('disables the native tap, which recenters the map on iOS', async () => {
    await render(buildMap({}, [], [buildMarker('KMCI', -94.6)]));

    expect(screen.getByTestId('marker')).toHaveProp('tappable', false);
  });

  it.each([
    [-94.55, [1, 0]],
    [-94.45, [0, 1]],
    [-93.9, [0, 0]],
  ])('routes a map press at longitude %f to the markers %j', async (longitude, expectedCounts) => {
    const markers = [buildMarker('KMCI', -94.6), buildMarker('KMKC', -94.4)];
    await render(buildMap({}, [], markers));

    await pressMap(longitude);

    expect(markers.map(({ onPress }) => onPress.mock.calls.length)).toEqual(expectedCounts);
  });

  it.each(['accessibilityTap', 'accessibilityAction'])('handles %s on a label', async (event) => {
    const marker = buildMarker('KMCI', -94.6);
    await render(buildMap({}, [], [marker]));

    await fireEvent(screen.getByRole('button', { name: 'KMCI' }), event);

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  it('moves a label with the camera', async () => {
    await render(buildMap({}, [], [buildMarker('KMCI', -90)]));

    const camera = { center: { latitude: 39.1, longitude: -135 }, zoom: 2 };
    await fireEvent(screen.getByTestId('google-map'), 'gestureEnd', camera);

    const transform = [{ translateX: 128 }, { translateY: 0 }];
    expect(screen.getByLabelText('KMCI')).toHaveStyle({ transform });
  });
});

describe('native map', () => {
  it('magnifies large tiles to zoom 12 without requesting a level above 10', async () => {
    await render(cloneElement(buildMap({ sweep: 1 }), { magnifiedTileSize: 512 }));

    expect(screen.getByTestId('google-map')).toHaveProp('maxZoomLevel', 12);
    expect(screen.getByTestId('sweep').props).toMatchObject({
      tileSize: 512,
      maximumZ: 10,
      maximumNativeZ: 10,
    });
  });

  it('mounts only the new overlay when the frames shift and the opacities change', async () => {
    await render(buildMap({ second: 0, first: 1 }));
    nativeCalls.tileMountCount = 0;

    await screen.rerender(buildMap({ third: 0, second: 1 }));

    expect(nativeCalls.tileMountCount).toBe(1);
    expect(screen.getByTestId('second')).toHaveProp('opacity', 1);
  });

  it('remounts polygons whose order changes', async () => {
    await render(buildMap({}, ['watch', 'first', 'second']));
    nativeCalls.polygonMountCount = 0;

    await screen.rerender(buildMap({}, ['watch', 'second', 'first']));

    expect(nativeCalls.polygonMountCount).toBe(2);
  });

  it('limits the camera and the tiles to zoom 10', async () => {
    await render(buildMap({ first: 1 }));

    expect(screen.getByTestId('google-map')).toHaveProp('maxZoomLevel', 10);
    expect(screen.getByTestId('first')).toHaveProp('maximumZ', 10);
  });

  it('sets the camera again when the padding applies', async () => {
    await render(buildMap({}));

    await fireEvent(screen.getByTestId('google-map'), 'mapReady');

    expect(screen.getByTestId('google-map').props.mapPadding).toMatchObject({ bottom: 200 });
    expect(nativeCalls.cameras).toMatchObject([{ zoom: 7 }]);
  });

  it('converts a negative longitudeDelta across the antimeridian', () => {
    const region = { latitude: 52, longitude: 179, latitudeDelta: 4, longitudeDelta: -350 };

    expect(convertToBounds(region)).toEqual({ west: 174, south: 50, east: 184, north: 54 });
  });
});
