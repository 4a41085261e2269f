import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@Components/AppText';
import { AdvisorySheet } from '@Components/Aviation/AdvisorySheet';
import { CautionList } from '@Components/Aviation/CautionList';
import { IconButton } from '@Components/Controls/IconButton';
import { useContentStyle } from '@Components/Layout/Screen';
import { AppMap } from '@Components/Map/AppMap';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import { useLatestRadar } from '@Hooks/Radar/useLatestRadar';
import type { MapMarker } from '@Services/MapService';
import type { MapBounds, TileRange } from '@Types/map';
import type { AdvisoryGroup } from '@Utils/Aviation/advisories';
import { estimateCameraBounds, formatBbox } from '@Utils/Map/mapBounds';

import { useMapAdvisories } from '../hooks/useMapAdvisories';
import { useReportMarkers } from '../hooks/useReportMarkers';
import { DEFAULT_MAP_LAYERS } from '../mapLayers';
import { AdvisoryControls } from './AdvisoryControls';
import { LayerSheet } from './LayerSheet';

interface LayeredMapProps extends Omit<ComponentProps<typeof AppMap>, 'style'>, PropsWithChildren {
  /** Null until the map reports its region. */
  bounds: MapBounds | null;
  markers: MapMarker[];
}

/** A map with advisories, pilot reports and radar. `children` follow their controls in a panel. */
export function LayeredMap({ bounds, markers, children, ...mapProps }: LayeredMapProps): ReactNode {
  const { t } = useTranslation(['advisories', 'radar']);
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const [layers, setLayers] = useState(DEFAULT_MAP_LAYERS);
  const [selectedTime, setSelectedTime] = useState(0);
  const [tileRange, setTileRange] = useState<TileRange>();
  const [openSheetName, setOpenSheetName] = useState<'layers' | 'advisories' | null>(null);
  const [sheetGroups, setSheetGroups] = useState<AdvisoryGroup[]>([]);
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const time = Math.max(selectedTime, now);
  const bbox = bounds && formatBbox(bounds);
  const advisories = useMapAdvisories(bbox, layers, time);
  const reports = useReportMarkers(bbox, layers);
  const viewport = { bounds: bounds ?? estimateCameraBounds(mapProps.camera), tileRange };
  const radar = useLatestRadar(viewport, { isEnabled: layers.hasRadar });
  const radarCautions = radar.statusBadge ? [radar.statusBadge.label] : [];
  const allMarkers = useMemo(() => [...markers, ...reports.markers], [markers, reports.markers]);
  const openLayerSheet = (): void => setOpenSheetName('layers');
  const closeSheet = (): void => setOpenSheetName(null);

  function showAdvisories(groups: AdvisoryGroup[]): void {
    setSheetGroups(groups);
    setOpenSheetName('advisories');
  }

  function handlePolygonsPress(ids: string[]): void {
    showAdvisories(advisories.groups.filter((group) => group.some(({ id }) => ids.includes(id))));
  }

  return (
    <>
      <AppMap
        {...mapProps}
        markers={allMarkers}
        polygons={advisories.polygons}
        tileOverlays={radar.tileOverlays}
        onPolygonsPress={handlePolygonsPress}
        onTileRangeChange={setTileRange}
        style={{ flex: 1 }}
      />
      <IconButton
        icon="layers-outline"
        label={t('map.layers')}
        onPress={openLayerSheet}
        style={styles.layerButton}
      />
      <ScrollView style={styles.panel} contentContainerStyle={[contentStyle, styles.content]}>
        {layers.hasAdvisories && (
          <AdvisoryControls
            advisories={advisories}
            altitudeFt={layers.altitudeFt}
            time={time}
            onTimeChange={setSelectedTime}
            onAltitudePress={openLayerSheet}
            onListPress={() => showAdvisories(advisories.groups)}
          />
        )}
        <CautionList messages={[...advisories.cautions, ...reports.cautions, ...radarCautions]} />
        {radar.frameTime !== undefined && (
          <AppText variant="caption">
            {t('radar:card.title', { time: formatDeviceTime(radar.frameTime) })}
          </AppText>
        )}
        {children}
      </ScrollView>
      <LayerSheet
        layers={layers}
        onChange={setLayers}
        isOpen={openSheetName === 'layers'}
        onClose={closeSheet}
      />
      <AdvisorySheet
        groups={sheetGroups}
        isOpen={openSheetName === 'advisories'}
        onClose={closeSheet}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  layerButton: { position: 'absolute', top: SPACING.sm, right: SPACING.lg },
  panel: { flexGrow: 0, maxHeight: '36%' },
  content: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
