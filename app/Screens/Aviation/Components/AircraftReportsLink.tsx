import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAircraftReportsQuery } from '@Api/Aviation/aircraftReportsQuery';
import { AppText } from '@Components/AppText';
import { ChevronRow } from '@Components/Controls/ChevronRow';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { aviationStore } from '@Stores/aviationStore';
import { formatNauticalMiles } from '@Utils/Aviation/aviationFormat';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';
import { formatAge } from '@Utils/timeFormat';

export function AircraftReportsLink({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation('aviation');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const radiusNm = useStoreState(aviationStore, (state) => state.radiusNm);
  const query = useAircraftReportsQuery(stationId, radiusNm);
  const { data, isOffline, isStale } = query;
  const urgentCount = data?.reports.filter((report) => report.isUrgent).length ?? 0;
  const radius = formatNauticalMiles(radiusNm);

  return (
    <ChevronRow
      onPress={() => navigation.navigate('AircraftReports', { stationId })}
      style={styles.row}
    >
      <WrapRow variant="justified">
        <AppText variant="label">{t('pireps.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {urgentCount > 0 && (
            <AppText variant="captionStrong" color="red">
              {`${t('pireps.urgentCount', { count: urgentCount })} · `}
            </AppText>
          )}
          {data &&
            joinDetails([
              t('pireps.countWithin', { count: data.reports.length, radius }),
              isStale && t('pireps.outdated', { age: formatAge(data.fetchedAt, now) }),
            ])}
          {!data && isOffline && formatFailure(query, t('pireps.unavailable'))}
        </AppText>
      </WrapRow>
    </ChevronRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
