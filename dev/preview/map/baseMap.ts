import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import * as Leaflet from 'leaflet';
import { feature, mesh } from 'topojson-client';

import type { MapPalette } from '@Constants/mapStyles';

import cities from './cities.json';

type Topology = Parameters<typeof mesh>[0];
type TopologyObject = NonNullable<Parameters<typeof mesh>[1]>;

const world: Topology = require('world-atlas/countries-50m.json');
const unitedStates: Topology = require('us-atlas/counties-10m.json');

const MIN_COUNTY_ZOOM = 6;

/** The atlases are spherical; on a flat map, a step across 180° would draw a line around the world. */
function unwrapLine(line: Position[]): Leaflet.LatLngTuple[] {
  let previousLon = line[0]?.[0] ?? 0;
  return line.map(([lon = 0, lat = 0]) => {
    previousLon = lon - 360 * Math.round((lon - previousLon) / 360);
    return [lat, previousLon];
  });
}

function getObject(topology: Topology, objectName: string): TopologyObject {
  return topology.objects[objectName] as TopologyObject;
}

function getBorders(topology: Topology, objectName: string): Leaflet.LatLngTuple[][] {
  const object = getObject(topology, objectName);
  return mesh(topology, object, (left, right) => left !== right).coordinates.map(unwrapLine);
}

function getLandPolygons(): Leaflet.LatLngTuple[][][] {
  const land = feature(world, getObject(world, 'land')) as FeatureCollection<MultiPolygon>;
  return land.features
    .flatMap(({ geometry }) => geometry.coordinates)
    .map((rings) => rings.map(unwrapLine));
}

function createCityIcon(name: string, palette: MapPalette): Leaflet.DivIcon {
  const label = document.createElement('div');
  label.textContent = name;
  label.ariaHidden = 'true';
  Object.assign(label.style, {
    color: palette.label,
    font: '12px HostGrotesk_500Medium',
    textAlign: 'center',
    paintOrder: 'stroke',
    webkitTextStroke: `3px ${palette.land}`,
  });
  return Leaflet.divIcon({ html: label, className: '', iconSize: [120, 16] });
}

/** Draws land, borders and city names without a network. Returns the function that removes them. */
export function addBaseMap(map: Leaflet.Map, palette: MapPalette): () => void {
  const renderer = Leaflet.canvas({ pane: 'base', padding: 0.5 });
  const options = { renderer, interactive: false, weight: 1 };
  const land = Leaflet.polygon(getLandPolygons(), {
    ...options,
    color: palette.border,
    fillColor: palette.land,
    fillOpacity: 1,
  });
  const counties = Leaflet.polyline(getBorders(unitedStates, 'counties'), {
    ...options,
    color: palette.minorBorder,
  });
  const borders = Leaflet.polyline(
    [...getBorders(unitedStates, 'states'), ...getBorders(world, 'countries')],
    { ...options, color: palette.border },
  );
  const labels = Leaflet.layerGroup();
  const layers = Leaflet.layerGroup([land, counties, borders, labels]).addTo(map);

  function updateDetail(): void {
    counties.setStyle({ stroke: map.getZoom() >= MIN_COUNTY_ZOOM });
    labels.clearLayers();
    for (const { name, lat, lon } of cities.filter(({ minZoom }) => map.getZoom() >= minZoom)) {
      const icon = createCityIcon(name, palette);
      labels.addLayer(Leaflet.marker([lat, lon], { icon, interactive: false, keyboard: false }));
    }
  }

  updateDetail();
  map.on('zoomend', updateDetail);
  return () => {
    map.off('zoomend', updateDetail);
    layers.remove();
  };
}
