import { useTranslation } from 'react-i18next';

import { useStore } from '@Contexts/useStore';
import { type MapNotice, useImageryNotices } from '@Hooks/Radar/useMapNotices';
import { localRadarStore } from '@Stores/localRadarStore';
import type { Coordinates } from '@Types/place';
import { findSiteLimitation, type SiteLimitation } from '@Utils/LocalRadar/siteLimitation';

import type { SiteChoice } from './useSiteLayer';

export function useSiteNotices(choice: SiteChoice, center: Coordinates): MapNotice[] {
  const { t } = useTranslation('localRadar', { keyPrefix: 'limitation' });
  const store = useStore(localRadarStore);
  const { layer, sites, imagery, skippedSite } = choice;
  const imageryNotices = useImageryNotices(imagery);
  if (!layer) return imageryNotices;

  const buildNotice = (kind: SiteLimitation['kind'] | 'nearestDown', id: string): MapNotice => ({
    icon: 'eye-off',
    message: t(kind, { id }),
    summary: t(`summaries.${kind}`, { id }),
  });

  const limitation = findSiteLimitation({ layer, sites, center, framesQuery: imagery.framesQuery });
  if (!limitation) {
    return skippedSite
      ? [...imageryNotices, buildNotice('nearestDown', skippedSite.id)]
      : imageryNotices;
  }

  const { kind, alternative } = limitation;
  const notice = buildNotice(kind, layer.site.id);
  if (kind === 'tiltUnused') {
    notice.actions = [{ label: t('resetTilt'), onPress: () => choice.selectTilt(0) }];
  } else if (alternative) {
    const { id, name } = alternative;
    notice.actions = [
      { label: t('switchSite', { id, name }), onPress: () => choice.selectSite(id) },
    ];
  } else {
    notice.actions = [
      { label: t('showNationalMap'), onPress: () => store.setState({ isActive: false }) },
    ];
  }
  const explainsMissingImages = kind === 'down' || kind === 'tiltUnused';
  return explainsMissingImages && imagery.status !== 'offline'
    ? [notice]
    : [...imageryNotices, notice];
}
