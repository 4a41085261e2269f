import { screen } from '@testing-library/react-native';

import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildMetar } from '@Dev/testing/aviationFixtures';
import { buildAviationResponse, createAviationServices } from '@Dev/testing/aviationServices';
import {
  advanceTime,
  openDeepLink,
  pressControl,
  REQUEST_CHAIN_DURATION_MS,
} from '@Dev/testing/interactions';
import { buildObservationSeries, buildSuspectRow } from '@Dev/testing/observationFixtures';
import { createProductServices } from '@Dev/testing/productFixtures';
import { createRadarServices } from '@Dev/testing/radarScreen';
import { renderApp } from '@Dev/testing/renderApp';
import { seedStore } from '@Dev/testing/seededServices';
import { injectUnknownEnums, UNKNOWN_ENUM_VALUE } from '@Dev/testing/unknownEnums';
import { aviationStore } from '@Stores/aviationStore';

/** A crash, a missing translation, a failed lookup, or an unknown state presented as safe. */
const DEFECT_PATTERN = new RegExp(
  `Something went wrong|\\.${UNKNOWN_ENUM_VALUE}|undefined|NaN|No active alerts|Dry for|On the air`,
);

const findDefectTexts = () =>
  screen.queryAllByText(DEFECT_PATTERN).map((element) => element.children.join(''));

function createAlertServices(alert = buildAlert()) {
  const services = createRadarServices();
  services.http.stubRoute('/alerts', () => buildAlertsResponse([alert]));
  services.http.stubRoute('/alerts/map', () => buildAlertsResponse([alert]));
  return services;
}

// A storm warning would replace the unknown precipitation type in the hourly summary.
const createFloodServices = () => createAlertServices(buildAlert({ event: 'Flash Flood Warning' }));

function createStationServices() {
  const services = createAviationServices();
  seedStore(services, aviationStore, { lookupIds: ['KMCI'] });
  const report = { ...buildMetar(), icao: 'KMCI', lat: 39.3, lon: -94.7 };
  const runwayEnd = { designator: '19L', headingDeg: 193, headingReference: 'true' };
  const radioStation = {
    callSign: 'KID77',
    siteName: 'Kansas City',
    state: 'MO',
    isAssigned: true,
    pageUrl: 'https://radio.test/KID77',
  };
  const bodies = {
    '/aviation/history': { reports: [report] },
    '/aviation/pireps': { reports: [{ ...report, distanceNm: 12, bearingDeg: 90 }] },
    '/aviation/map': { stations: [{ ...report, weatherCodes: [] }], totalCount: 9 },
    '/aviation/runways': {
      elevationM: 313,
      magneticVariationDeg: 2,
      runways: [{ id: '1L/19L', lengthFt: 9500, widthFt: 150, ends: [runwayEnd] }],
    },
    '/observations': buildObservationSeries([
      { visibilityBound: 'above' },
      { rows: { temperature: buildSuspectRow(35, { code: 'spike' }) } },
    ]),
    '/resources': {
      radioStations: [{ ...radioStation, frequencyMhz: 162.55, distanceM: 900, status: 'normal' }],
      flightLinks: [],
      airportLink: null,
      cameras: [],
      faaCameraUrl: null,
      unavailableSections: ['cameras'],
    },
  };
  Object.entries(bodies).forEach(([pathname, body]) =>
    services.http.stubRoute(pathname, () => buildAviationResponse(body)),
  );
  return services;
}

const LAYER_FIELDS = ['ImageryLayer.kind', 'ImageryLayer.product'];
const SERIES_FIELDS = ['ObservationRow.field', 'QcSummary.field'];
const PRODUCT_CONTROLS = [/Storm outlooks/, /Local discussion/];

// A kept field selects the code that reads the remaining enums.
it.each([
  ['dashboard', [], [], createFloodServices, /^Precipitation for the next/],
  ['forecast', [], [], createAlertServices, 'Next 24 hours'],
  ['alerts', [/Severe Thunderstorm/], [], createAlertServices, 'Go indoors now.'],
  ['radar', [], [], createAlertServices, 'Layer unavailable from provider'],
  ['radar', [/change layer/, /legend/i], LAYER_FIELDS, createAlertServices, /NOAA/],
  ['current', [], [], createStationServices, /KMCI/],
  ['aviation', [/^Decode METAR/], [], createStationServices, /Overcast at 800 ft/],
  ['aviation', [/^Decode METAR/], ['AviationReport.type'], createStationServices, /routine report/],
  ['aviation', [/^Decode TAF/], ['AviationReport.type'], createStationServices, /KMCI forecast/],
  ['aviation', [/^Pilot reports/], [], createStationServices, /12 nm/],
  ['aviation', [/^Earlier reports/], [], createStationServices, /OVC008/],
  ['aviation', [/Map$/], [], createStationServices, 'Zoom in for more stations'],
  ['aviation', [/Crosswind/], [], createStationServices, /19L/],
  ['observations', [], [], createStationServices, /Unofficial view/],
  ['observations', [], SERIES_FIELDS, createStationServices, /1753/],
  ['observations', [], [...SERIES_FIELDS, 'ObservationRow.qc'], createStationServices, /1753/],
  ['products', [/Storm outlooks/], [], createProductServices, 'Storm outlooks'],
  ['products', PRODUCT_CONTROLS, ['ProductSummary.kind'], createProductServices, /NOAA center/],
  ['resources', [], [], createStationServices, 'Status unknown'],
])('renders %s after pressing %p with unknown values in all enums but %j', async (...testCase) => {
  const [linkPath, controlNames, keptFields, createServices, expectedText] = testCase;
  const services = createServices();
  injectUnknownEnums(services, keptFields);
  await renderApp(services);

  await openDeepLink(services, linkPath);
  for (const controlName of controlNames) {
    expect(findDefectTexts()).toEqual([]);
    await pressControl(controlName);
    await advanceTime(REQUEST_CHAIN_DURATION_MS);
  }

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(findDefectTexts()).toEqual([]);
});
