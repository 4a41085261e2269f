import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@Components/Controls/ChipGroup';
import { ListSection } from '@Components/Lists/ListSection';
import { SwitchRow } from '@Components/Lists/SwitchRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { formatAltitude } from '@Utils/Aviation/aviationFormat';

import type { MapLayers } from '../mapLayers';

const ALTITUDE_OPTIONS: MapLayers['altitudeFt'][] = [
  'all',
  1000,
  3000,
  6000,
  9000,
  12_000,
  15_000,
  18_000,
  24_000,
  30_000,
  36_000,
  42_000,
];

interface LayerSheetProps extends SheetVisibility {
  layers: MapLayers;
  onChange: (layers: MapLayers) => void;
}

export function LayerSheet({ layers, onChange, ...sheetProps }: LayerSheetProps): ReactNode {
  const { t } = useTranslation(['advisories', 'aviation']);
  return (
    <Sheet title={t('map.layers')} {...sheetProps}>
      <SwitchRow
        icon="warning"
        hue="orange"
        title={t('map.advisories')}
        subtitle={t('map.advisoriesDetail')}
        value={layers.hasAdvisories}
        onChange={(hasAdvisories) => onChange({ ...layers, hasAdvisories })}
      />
      <SwitchRow
        icon="airplane"
        hue="blue"
        title={t('aviation:pireps.title')}
        subtitle={t('map.reportsDetail')}
        value={layers.hasAircraftReports}
        onChange={(hasAircraftReports) => onChange({ ...layers, hasAircraftReports })}
      />
      <SwitchRow
        icon="rainy"
        hue="green"
        title={t('map.radar')}
        subtitle={t('map.radarDetail')}
        value={layers.hasRadar}
        onChange={(hasRadar) => onChange({ ...layers, hasRadar })}
      />
      <ListSection title={t('map.altitude')} hint={t('map.altitudeHint')}>
        <ChipGroup
          label={t('map.altitude')}
          options={ALTITUDE_OPTIONS}
          value={layers.altitudeFt}
          getOptionLabel={(option) =>
            option === 'all' ? t('map.allAltitudes') : formatAltitude(option)
          }
          onChange={(altitudeFt) => onChange({ ...layers, altitudeFt })}
        />
      </ListSection>
    </Sheet>
  );
}
