import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { formatDayAndHour, type TimeFormatter } from '@Utils/Aviation/conditionsFormat';

/**
 * The provider gives no time zone for a station. So that a result is not read as the station's
 * time, each card or list must label it as "your time".
 */
export function useDeviceTimeFormatter(): TimeFormatter {
  const now = useNow();
  const timeFormat = useTimeFormat();
  return (instant) => formatDayAndHour(instant, now, timeFormat);
}
