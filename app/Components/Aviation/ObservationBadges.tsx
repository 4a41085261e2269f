import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import type { AviationReport } from '@Types/aviation';
import { isObservationStale } from '@Utils/flightCategory';

import { Badge } from '../Badge';
import { WrapRow } from '../WrapRow';
import { CategoryBadge } from './CategoryBadge';

interface ObservationBadgesProps {
  metar: Pick<AviationReport, 'category' | 'observedAt'> & { isCorrection?: boolean };
}

/** Renders nothing while the observation is current. */
export function StaleBadge({ observedAt }: { observedAt: string | null }): ReactNode {
  const { t } = useTranslation('aviation');
  const isStale = isObservationStale(observedAt, useNow());
  return isStale && <Badge variant="outlined" hue="orange" label={t('stale')} />;
}

export function ObservationBadges({ metar }: ObservationBadgesProps): ReactNode {
  const { t } = useTranslation('aviation');
  return (
    <WrapRow>
      <StaleBadge observedAt={metar.observedAt} />
      {metar.isCorrection && <Badge variant="outlined" hue="gray" label={t('correctionMark')} />}
      <CategoryBadge category={metar.category} observedAt={metar.observedAt} />
    </WrapRow>
  );
}
