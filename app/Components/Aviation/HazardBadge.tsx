import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findWorstHazard } from '@Utils/Aviation/aviationHazards';

import { Badge } from '../Badge';

/** Renders nothing when none of `weatherCodes` is a hazard. */
export function HazardBadge({ weatherCodes = [] }: { weatherCodes?: string[] }): ReactNode {
  const { t } = useTranslation('aviation');
  const hazardCode = findWorstHazard(weatherCodes);
  if (!hazardCode) return null;
  return (
    <View role="img" aria-label={t(`hazards.${hazardCode}`)}>
      <Badge variant="outlined" hue="orange" icon="warning" label={hazardCode} />
    </View>
  );
}
