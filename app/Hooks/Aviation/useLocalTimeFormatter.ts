import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { formatDayAndHour, type TimeFormatter } from '@Utils/Aviation/conditionsFormat';

/** Uses the device's zone, because the provider gives no time zone for a station. */
export function useLocalTimeFormatter(): TimeFormatter {
  const now = useNow();
  const timeFormat = useTimeFormat();
  return (instant) => formatDayAndHour(instant, now, timeFormat);
}
