import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { ScrollRow } from '@Components/Layout/ScrollRow';
import { MINUTE_MS } from '@Constants/durations';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import { useTimeFormat } from '@Hooks/useUnits';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { getHourStart, listDepartureTimes } from '@Utils/Aviation/flightPlan';
import { joinDetails } from '@Utils/text';
import { formatDayAndTime } from '@Utils/timeFormat';

import type { RouteFormValues } from '../hooks/useRouteForm';

const MINUTE_OPTIONS = [0, 15, 30, 45];

/** ":05". */
function formatMinutes(durationMs: number): string {
  return `:${String(Math.floor(durationMs / MINUTE_MS)).padStart(2, '0')}`;
}

/** The hour of departure within the next day, then its quarter. */
export function DepartureField({ control }: { control: Control<RouteFormValues> }): ReactNode {
  const { t } = useTranslation(['routeWeather', 'aviation']);
  const now = useNow();
  const timeFormat = useTimeFormat();
  const formatDeviceTime = useDeviceTimeFormatter();
  const { field } = useController({ control, name: 'departureTime' });
  const time = Math.max(field.value ?? now, now);
  const hourStart = getHourStart(time, timeFormat.timeZone);
  const quarters = new Set(
    MINUTE_OPTIONS.map((minute) => Math.max(hourStart + minute * MINUTE_MS, now)),
  );
  const selectTime = (option: number): void => field.onChange(option > now ? option : null);

  return (
    <View style={{ gap: SPACING.xs }}>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([
          t('form.departure', {
            time: t('aviation:deviceTime', { time: formatDayAndTime(time, now, timeFormat) }),
          }),
          formatZuluTime(time),
        ])}
      </AppText>
      <ScrollRow>
        <ChipGroup
          label={t('form.departureHour')}
          options={[now, ...listDepartureTimes(now, hourStart).slice(0, -1)]}
          value={Math.max(hourStart, now)}
          getOptionLabel={(option) =>
            option === now ? t('aviation:now') : formatDeviceTime(option)
          }
          onChange={selectTime}
        />
      </ScrollRow>
      {quarters.size > 1 && (
        <SegmentedControl
          label={t('form.departureMinute')}
          options={[...quarters]}
          value={time}
          getOptionLabel={(option) => formatMinutes(option - hourStart)}
          onChange={selectTime}
        />
      )}
    </View>
  );
}
