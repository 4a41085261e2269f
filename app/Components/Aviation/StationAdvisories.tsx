import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStationAdvisoriesQuery } from '@Api/Aviation/advisoriesQuery';
import { AppText } from '@Components/AppText';
import { ChevronRow } from '@Components/Controls/ChevronRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import type { Coordinates } from '@Types/place';
import { groupAdvisories, isValidDuring, listSourceGaps } from '@Utils/Aviation/advisories';
import {
  formatAdvisoryAltitudes,
  formatAdvisoryEnd,
  formatAdvisoryName,
  formatSourceGap,
} from '@Utils/Aviation/advisoryFormat';
import { getPolygonParts } from '@Utils/Geo/geoJson';
import { isPointInPolygon } from '@Utils/Geo/pointInPolygon';
import { joinDetails } from '@Utils/text';
import { formatAge } from '@Utils/timeFormat';

import { AdvisorySheet } from './AdvisorySheet';
import { CautionList } from './CautionList';

interface StationAdvisoriesProps {
  position: Coordinates;
  /** False for a station that was derived from a place, which a stored response would reveal. */
  isStored: boolean;
}

/** Names the advisories that cover a station now, and any reason why one can be missing. */
export function StationAdvisories({ position, isStored }: StationAdvisoriesProps): ReactNode {
  const { t } = useTranslation('advisories');
  const styles = useStyles();
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const { data, isOffline, isStale } = useStationAdvisoriesQuery(position, { isStored });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = groupAdvisories(
    (data?.advisories ?? []).filter(
      (advisory) =>
        isValidDuring(advisory, { start: now, end: now }) &&
        getPolygonParts(advisory.geometry).some((rings) => isPointInPolygon(position, rings)),
    ),
  );

  function listCautions(): string[] {
    if (!data) return isOffline ? [t('checkFailed')] : [];
    if (isStale) return [t('lastChecked', { age: formatAge(data.fetchedAt, now) })];
    return listSourceGaps(data.sources).map((gap) => formatSourceGap(gap, formatDeviceTime));
  }

  return (
    <>
      {groups.length > 0 && (
        <>
          <ChevronRow chevronColor="orange" onPress={() => setIsSheetOpen(true)} style={styles.row}>
            <View style={styles.names}>
              {groups.map((group) => (
                <View key={group[0].id}>
                  <AppText variant="captionStrong" color="orange">
                    {formatAdvisoryName(group[0])}
                  </AppText>
                  <AppText variant="caption">
                    {joinDetails([
                      group[0].description,
                      !group[0].hasThunderstorms && formatAdvisoryAltitudes(group),
                      formatAdvisoryEnd(group, now, formatDeviceTime),
                    ])}
                  </AppText>
                </View>
              ))}
            </View>
          </ChevronRow>
          <AdvisorySheet
            groups={groups}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
          />
        </>
      )}
      <CautionList messages={listCautions()} />
    </>
  );
}

const useStyles = createStyles(({ hues, outline }) => ({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: hues.orange.tint,
    ...outline,
  },
  names: { flex: 1, gap: SPACING.sm },
}));
