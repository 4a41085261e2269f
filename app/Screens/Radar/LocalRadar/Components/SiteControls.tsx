import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapTitleButton } from '@Components/Radar/MapTitleButton';
import { MapToolbar } from '@Components/Radar/MapToolbar';
import { useTheme } from '@Contexts/ThemeContext';
import type { SiteLayer } from '@Types/localRadar';
import { formatLayerName } from '@Utils/LocalRadar/valueFormat';

import { ProductChips } from './ProductChips';

interface SiteControlsProps {
  layer: SiteLayer | undefined;
  onOpenSheet: (name: 'sites' | 'options') => void;
  onRecenter: () => void;
}

export function SiteControls({ layer, onOpenSheet, onRecenter }: SiteControlsProps): ReactNode {
  const { t } = useTranslation('localRadar');
  const { isLargeText } = useTheme();
  const siteName = layer?.site.id ?? t('title');
  return (
    <>
      <MapToolbar
        layerName={t('title')}
        onOpenLayers={() => onOpenSheet('options')}
        onRecenter={onRecenter}
      >
        <MapTitleButton
          title={siteName}
          detail={layer && !isLargeText ? formatLayerName(layer) : undefined}
          label={t('sites.openLabel', { name: siteName })}
          onPress={() => onOpenSheet('sites')}
        />
      </MapToolbar>
      <ProductChips />
    </>
  );
}
