import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { AircraftReports } from '@Screens/AircraftReports/AircraftReports';
import { Aviation } from '@Screens/Aviation/Aviation';
import { Calculators } from '@Screens/Calculators/Calculators';
import { MetarHistory } from '@Screens/MetarHistory/MetarHistory';
import { Observations } from '@Screens/Observations/Observations';
import { ReportDetail } from '@Screens/ReportDetail/ReportDetail';
import { aviationStore } from '@Stores/aviationStore';
import type { SourcedData } from '@Types/api';
import type { StationLookup, StationReports } from '@Types/aviation';

import { buildMetar, buildTaf, RUNWAYS } from './aviationFixtures';
import { renderScreen } from './renderScreen';
import { createSeededServices, seedStore } from './seededServices';

const STATIONS = [
  { icao: 'KMCI', name: 'Kansas City Intl', region: 'MO, US', lat: 39.3, lon: -94.73 },
  { icao: 'KJFK', name: 'New York/JF Kennedy Intl', region: 'NY, US', lat: 40.64, lon: -73.78 },
];

export function buildAviationResponse<Body>(body: Body): Body & SourcedData {
  return {
    source: 'NOAA Aviation Weather Center',
    fetchedAt: new Date().toISOString(),
    stationId: 'KMCI',
    radiusNm: 100,
    ...body,
  };
}

/** Stubs the aviation routes with KMCI (the nearest station) and KJFK. */
export function createAviationServices(
  stationOverrides: Partial<StationReports> = {},
  lookupOverrides: Partial<StationLookup> = {},
): FakeServices {
  const services = createSeededServices();
  const reports = { elevationM: 313, metar: buildMetar(), taf: buildTaf(), ...stationOverrides };
  services.http.stubRoute('/aviation', ({ searchParams }) => {
    const station = STATIONS.find(({ icao }) => icao === searchParams.get('ids'));
    return buildAviationResponse({
      stations: station ? [{ ...station, ...reports }] : [],
      notFoundIds: station ? [] : [searchParams.get('ids')],
      unavailableIds: [],
      tafFetchedAt: new Date().toISOString(),
      ...lookupOverrides,
    });
  });
  services.http.stubRoute('/aviation/stations', ({ searchParams }) => {
    const code = searchParams.get('query')?.toUpperCase() ?? 'KMCI';
    const { category, observedAt } = buildMetar();
    const matches = STATIONS.filter(({ icao }) => icao.includes(code));
    return buildAviationResponse({
      stations: matches.map((station) => ({ ...station, category, observedAt, weatherCodes: [] })),
      stationIdsByCode: {},
    });
  });
  services.http.stubRoute('/aviation/pireps', () => buildAviationResponse({ reports: [] }));
  services.http.stubRoute('/aviation/hazards', () =>
    buildAviationResponse({ advisories: [], sources: [] }),
  );
  services.http.stubRoute('/aviation/runways', () => RUNWAYS);
  return services;
}

export function openAviation(
  services = createAviationServices(),
  lookupIds = ['KMCI'],
): Promise<FakeServices> {
  seedStore(services, aviationStore, { lookupIds });
  return renderScreen(
    { Aviation, AircraftReports, Calculators, MetarHistory, Observations, ReportDetail },
    { services, isTab: true },
  );
}
