import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { MinuteChart } from '@Components/Nowcast/MinuteChart';
import { SPACING } from '@Constants/layout';
import { useStormWarningEndMs } from '@Hooks/Alerts/useStormWarningEndMs';
import { useNextHour } from '@Hooks/Nowcast/useNextHour';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useTimeFormat } from '@Hooks/useUnits';
import { formatDetail, formatHeadline, formatSource } from '@Utils/Nowcast/nextHourFormat';
import { findWetPeriods, isKnown } from '@Utils/Nowcast/wetPeriods';
import { joinDetails } from '@Utils/text';

import type { DashboardCardProps } from '../cardProps';
import { FULL_WIDTH, StatusLine } from './StatusLine';

const SUBTITLE_STYLE = { marginTop: 2 - SPACING.md, pointerEvents: 'none' } as const;

export function NextHourCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation('nowcast');
  const navigation = useNavigation();
  const timeFormat = useTimeFormat(usePlaceTimeZone(place));
  const nextHour = useNextHour(place);
  const hasStormWarning = useStormWarningEndMs(place) !== null;
  const openRadar = (): void => navigation.navigate('Radar', { layerKind: 'radar' });
  if (!nextHour) return <StatusLine icon="time-outline" text={t('loading')} onPress={openRadar} />;

  const { minutes } = nextHour;
  const headline = formatHeadline(nextHour);
  const source = formatSource(nextHour, timeFormat);
  if (findWetPeriods(minutes).length === 0) {
    // Extrapolation misses a storm that grows or turns, so a warning suppresses the dry status.
    if (hasStormWarning) return null;
    return (
      <StatusLine
        icon={minutes.every(isKnown) ? 'umbrella-outline' : 'cloud-offline-outline'}
        text={joinDetails([
          headline,
          nextHour.source === 'model' && minutes.some(isKnown) && source,
        ])}
        onPress={openRadar}
      />
    );
  }

  // The radar's source line states the zone.
  const detailFormat = { ...timeFormat, isZoneHidden: nextHour.source === 'radar' };
  return (
    <Card testID="next-hour-card" title={headline} onTitlePress={openRadar} style={FULL_WIDTH}>
      <AppText variant="caption" color="textSecondary" style={SUBTITLE_STYLE}>
        {joinDetails([
          minutes.every(isKnown) ? formatDetail(nextHour, detailFormat) : t('detail.incomplete'),
          source,
        ])}
      </AppText>
      <MinuteChart key={place.id} minutes={minutes} timeFormat={timeFormat} />
    </Card>
  );
}
