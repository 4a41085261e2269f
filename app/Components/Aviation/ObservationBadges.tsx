import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import type { AviationReport } from '@Types/aviation';
import { isObservationStale } from '@Utils/Aviation/flightCategory';

import { Badge } from '../Badge';
import { CategoryBadge } from './CategoryBadge';
import { HazardBadge } from './HazardBadge';

interface ObservationBadgesProps {
  metar: Pick<AviationReport, 'category' | 'observedAt'> & { isCorrection?: boolean };
  /** Given where no text states the weather. */
  weatherCodes?: string[];
}

/** Renders nothing while the observation is current. */
export function StaleBadge({ observedAt }: { observedAt: string | null }): ReactNode {
  const { t } = useTranslation('aviation');
  const isStale = isObservationStale(observedAt, useNow());
  return isStale && <Badge variant="outlined" hue="orange" label={t('stale')} />;
}

export function ObservationBadges({ metar, weatherCodes }: ObservationBadgesProps): ReactNode {
  const { t } = useTranslation('aviation');
  const isStale = isObservationStale(metar.observedAt, useNow());
  return (
    <WrapRow style={{ justifyContent: 'flex-end' }}>
      <StaleBadge observedAt={metar.observedAt} />
      {metar.isCorrection && <Badge variant="outlined" hue="gray" label={t('correctionMark')} />}
      <HazardBadge weatherCodes={weatherCodes} />
      <CategoryBadge category={metar.category} isStale={isStale} />
    </WrapRow>
  );
}
