import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import { useOpenReport } from '@Hooks/Aviation/useOpenReport';
import { useHasPersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import type { StationLookup, StationReports } from '@Types/aviation';
import { formatReportAge } from '@Utils/Aviation/aviationFormat';
import { getStationCoordinates } from '@Utils/Aviation/stations';
import { joinDetails } from '@Utils/text';

import { AppText } from '../AppText';
import { MetarMetrics } from './MetarMetrics';
import { NextChangeText } from './NextChangeText';
import { ObservationBadges } from './ObservationBadges';
import { TafFeedCaution } from './TafFeedCaution';
import { TafTimeline } from './TafTimeline';

interface StationOverviewProps {
  station: StationReports;
  lookup: StationLookup;
}

/** A station's category, main values and TAF timeline, without the raw text. */
export function StationOverview({ station, lookup }: StationOverviewProps): ReactNode {
  const { t } = useTranslation('aviation');
  const styles = useStyles();
  const now = useNow();
  const openReport = useOpenReport();
  // Only the limit check reads the runways, so they are not requested without limits.
  const airfield = useAirfield(
    useHasPersonalLimits() ? station.icao : null,
    getStationCoordinates(station),
  );
  const { metar, taf } = station;
  const { source, tafFetchedAt } = lookup;

  const header = (
    <View>
      <WrapRow variant="justified">
        <AppText variant="heading">{station.icao}</AppText>
        {metar && <ObservationBadges metar={metar} />}
      </WrapRow>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([
          station.name,
          metar ? formatReportAge(metar.observedAt, now) : t('station.noMetar'),
        ])}
      </AppText>
    </View>
  );

  return (
    <>
      {metar ? (
        <Touchable onPress={() => openReport(metar, lookup)} style={styles.report}>
          {header}
          <MetarMetrics metar={metar} airfield={airfield} />
        </Touchable>
      ) : (
        header
      )}
      {taf && tafFetchedAt !== null && (
        <Touchable
          onPress={() => openReport(taf, { source, fetchedAt: tafFetchedAt })}
          style={styles.forecast}
        >
          <NextChangeText taf={taf} />
          <TafTimeline taf={taf} metar={metar} />
        </Touchable>
      )}
      <TafFeedCaution lookup={lookup} />
    </>
  );
}

const useStyles = createStyles(() => ({
  report: { gap: SPACING.sm },
  forecast: { gap: SPACING.xs },
}));
