import { useTranslation } from 'react-i18next';

import type { Imagery } from '@Hooks/Radar/useImagery';
import { type MapNotice, useImageryNotices } from '@Hooks/Radar/useMapNotices';
import type { LayerChoice } from '@Types/imagery';

export function useLayerNotices(
  imagery: Imagery,
  onChoose: (choice: LayerChoice) => void,
): MapNotice[] {
  const { t } = useTranslation('radar');
  const { alternative, isFallback } = imagery;
  const switchAction = alternative && {
    label: t('status.switchSource', { source: alternative.source }),
    onPress: () => onChoose(alternative),
  };
  const notices = useImageryNotices(imagery, switchAction);
  if (!isFallback || notices.length > 0) return notices;
  return [
    { icon: 'information-circle', summary: t('summaries.fallback'), message: t('status.fallback') },
  ];
}
