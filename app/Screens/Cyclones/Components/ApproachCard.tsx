import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { Cyclone } from '@Types/outlook';
import type { Place } from '@Types/place';
import { getPolygonParts } from '@Utils/Geo/geoJson';
import { isPointInPolygon } from '@Utils/Geo/pointInPolygon';
import { findClosestApproach } from '@Utils/Outlooks/closestApproach';
import { formatDayAndTime } from '@Utils/timeFormat';
import { formatDistance } from '@Utils/unitFormat';

export function ApproachCard({
  cyclone,
  place,
}: {
  cyclone: Cyclone;
  place: Place | undefined;
}): ReactNode {
  const { t } = useTranslation('outlooks', { keyPrefix: 'cyclones' });
  const now = useNow();
  const units = useUnits();
  const timeFormat = useTimeFormat();
  const approach = place && findClosestApproach(cyclone.track, place, now);
  const isInCone =
    place && getPolygonParts(cyclone.cone).some((rings) => isPointInPolygon(place, rings));

  return (
    <Card style={{ gap: SPACING.sm }}>
      <View>
        <AppText variant="caption" color="textSecondary">
          {t('advisory', {
            number: cyclone.advisoryNumber,
            time: formatDayAndTime(cyclone.issuedAt, now, timeFormat),
          })}
        </AppText>
        <Heading variant="title">{cyclone.name}</Heading>
      </View>
      {isInCone && (
        <AppText variant="label" color="red">
          {t('inCone', { place: place.name })}
        </AppText>
      )}
      {approach && (
        <AppText>
          {t(`approach.${approach.phase}`, {
            distance: formatDistance(approach.distanceM, units),
            time: formatDayAndTime(approach.time, now, timeFormat),
          })}
        </AppText>
      )}
      <AppText variant="label" color="orange">
        {t('coneCaution')}
      </AppText>
    </Card>
  );
}
