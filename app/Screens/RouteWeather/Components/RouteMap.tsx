import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AircraftReportMarker } from '@Components/Aviation/AircraftReportMarker';
import { CategoryDot } from '@Components/Aviation/CategoryDot';
import { CautionMark } from '@Components/Aviation/CautionMark';
import { StationLabel } from '@Components/Aviation/StationLabel';
import { AppMap } from '@Components/Map/AppMap';
import { RADIUS } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { MapMarker } from '@Services/MapService';
import type { RouteResponse } from '@Types/aviation';
import { createAdvisoryPolygons } from '@Utils/Aviation/advisories';
import { convertToPositions } from '@Utils/Geo/geoJson';
import { getPolygonBounds } from '@Utils/Map/mapBounds';

import type { RouteItem } from '../routeItems';
import type { StationItem } from '../stationItem';

function StationDot({
  item: { station, role, category, findings },
}: {
  item: StationItem;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      {(role !== 'nearby' || station.taf) && (
        <StationLabel font="label" inset={role === 'nearby' ? { bottom: 0 } : { top: 0 }}>
          {station.icao}
        </StationLabel>
      )}
      <CategoryDot category={category} />
      {findings.length > 0 && (
        <View style={styles.caution}>
          <CautionMark kind="hazard" />
        </View>
      )}
    </View>
  );
}

/** Stations are last, so that they are drawn above pilot reports. */
function createMarkers(items: RouteItem[]): MapMarker[] {
  const reportMarkers = items
    .filter((item) => item.type === 'report')
    .filter(({ findings }) => findings.length > 0)
    .map(({ report }, index) => ({
      id: `report:${index}`,
      coordinates: { lat: report.lat, lon: report.lon },
      label: report.raw,
      content: <AircraftReportMarker report={report} />,
    }));
  const stationMarkers = items
    .filter((item) => item.type === 'station')
    .map((item) => ({
      id: item.station.icao,
      coordinates: { lat: item.station.lat, lon: item.station.lon },
      label: item.station.icao,
      content: <StationDot item={item} />,
    }));
  return [...reportMarkers, ...stationMarkers];
}

/** The route with its advisories, and each station's category at the time that it is passed. */
export const RouteMap = memo(function RouteMap({
  route,
  items,
}: {
  route: RouteResponse;
  items: RouteItem[];
}): ReactNode {
  const { t } = useTranslation('routeWeather');
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const bounds = getPolygonBounds([[convertToPositions(route.path)]]);
  const groups = items.filter((item) => item.type === 'advisory').map(({ group }) => group);
  return (
    bounds && (
      <AppMap
        isInteractive={false}
        label={t('mapLabel')}
        camera={{ bounds }}
        lines={[{ id: 'route', points: route.path, color: colors.textPrimary, width: 3 }]}
        polygons={createAdvisoryPolygons(groups, hues)}
        markers={createMarkers(items)}
        style={styles.map}
      />
    )
  );
});

const useStyles = createStyles(() => ({
  map: { aspectRatio: 2.1, borderRadius: RADIUS.card },
  caution: { position: 'absolute', right: 0 },
  marker: { width: 54, height: 54, alignItems: 'center', justifyContent: 'center' },
}));
