import { useTranslation } from 'react-i18next';

import type { Imagery } from '@Hooks/Radar/useImagery';
import { type MapNotice, useImageryNotices } from '@Hooks/Radar/useMapNotices';
import type { LayerChoice } from '@Types/imagery';

export function useLayerNotices(
  imagery: Imagery,
  onChoose: (choice: LayerChoice) => void,
): MapNotice[] {
  const { t } = useTranslation('radar');
  const { layer, alternative, isFallback } = imagery;
  const switchAction = alternative && {
    label:
      alternative.kind === layer?.kind
        ? t('status.switchSource', { source: alternative.source })
        : t('status.showSatellite'),
    onPress: () => onChoose(alternative),
  };
  const notices = useImageryNotices(imagery, switchAction);
  if (!isFallback || notices.length > 0) return notices;
  return [
    { icon: 'information-circle', summary: t('summaries.fallback'), message: t('status.fallback') },
  ];
}
