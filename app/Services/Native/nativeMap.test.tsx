import { fireEvent, render, screen } from '@testing-library/react-native';

import { MAP_PALETTES } from '@Constants/mapStyles';

import { convertToBounds } from './mapConversions';
import { createNativeMap } from './nativeMap';

const mockSetCamera = jest.fn();
const mockMountTile = jest.fn();
const mockMountPolygon = jest.fn();

jest.mock('react-native-maps', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return <View testID="google-map" {...props} />;
    },
    Polygon: function Polygon() {
      useEffect(() => void mockMountPolygon(), []);
      return null;
    },
    UrlTile: function UrlTile(props) {
      useEffect(() => void mockMountTile(), []);
      return <View testID={props.urlTemplate} {...props} />;
    },
  };
});

const { MapView } = createNativeMap();

function buildMap(opacitiesByUrl, polygonIds = []) {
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
      markers={[]}
    />
  );
}

describe('native map', () => {
  it('mounts only the new overlay when the frames shift and the opacities change', async () => {
    await render(buildMap({ second: 0, first: 1 }));
    mockMountTile.mockClear();

    await screen.rerender(buildMap({ third: 0, second: 1 }));

    expect(mockMountTile).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('second')).toHaveProp('opacity', 1);
  });

  it('remounts polygons whose order changes', async () => {
    await render(buildMap({}, ['watch', 'first', 'second']));
    mockMountPolygon.mockClear();

    await screen.rerender(buildMap({}, ['watch', 'second', 'first']));

    expect(mockMountPolygon).toHaveBeenCalledTimes(2);
  });

  it('limits the camera and the tiles to zoom 10', async () => {
    await render(buildMap({ first: 1 }));

    expect(screen.getByTestId('google-map')).toHaveProp('maxZoomLevel', 10);
    expect(screen.getByTestId('first')).toHaveProp('maximumZ', 10);
  });

  it('places the camera again when the padding applies', async () => {
    await render(buildMap({}));

    await fireEvent(screen.getByTestId('google-map'), 'mapReady');

    expect(screen.getByTestId('google-map').props.mapPadding).toMatchObject({ bottom: 200 });
    expect(mockSetCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 7 }));
  });

  it('converts a negative longitudeDelta across the antimeridian', () => {
    const region = { latitude: 52, longitude: 179, latitudeDelta: 4, longitudeDelta: -350 };

    expect(convertToBounds(region)).toEqual({ west: 174, south: 50, east: 184, north: 54 });
  });
});
