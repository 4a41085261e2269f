import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { type TimeFormatter } from '@Utils/Aviation/conditionsFormat';
import { formatHour, formatWeekday } from '@Utils/timeFormat';
import { getLocalDate } from '@Utils/timeZones';

/**
 * The provider gives no time zone for a station. So that a result is not read as the station's
 * time, each card or list must label it as "your time".
 */
export function useDeviceTimeFormatter(): TimeFormatter {
  const { t } = useTranslation();
  const now = useNow();
  const timeFormat = useTimeFormat();

  return (instant, referenceTime = now) => {
    const date = getLocalDate(instant, timeFormat.timeZone);
    const time = formatHour(instant, timeFormat);
    if (date === getLocalDate(referenceTime, timeFormat.timeZone)) return time;
    return t('time.dayAndTime', { day: formatWeekday(date), time });
  };
}
