import { type ReactNode, useMemo } from 'react';

import { useNow } from '@Contexts/NowContext';
import { usePersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import { useTimeFormat } from '@Hooks/useUnits';
import type { FlightPlan, RouteResponse } from '@Types/aviation';
import { getHourStart, listDepartureTimes } from '@Utils/Aviation/flightPlan';
import { formatDayAndTime } from '@Utils/timeFormat';

import { computeFlight } from '../flight';
import type { TextContext } from '../itemText';
import { countFindings, listRouteItems } from '../routeItems';
import { DepartureStrip } from './DepartureStrip';
import { RouteItemList } from './RouteItemList';
import { RouteMap } from './RouteMap';
import { SummaryBanner } from './SummaryBanner';

interface RouteContentProps {
  route: RouteResponse;
  isStale: boolean;
  /** The strip's times are whole hours from its `departureTime`. */
  plan: FlightPlan;
  departureTime: number;
  onDepartureChange: (time: number) => void;
}

export function RouteContent({
  route,
  isStale,
  plan,
  departureTime,
  onDepartureChange,
}: RouteContentProps): ReactNode {
  const now = useNow();
  const timeFormat = useTimeFormat();
  const limits = usePersonalLimits();
  const { airspeedKt } = plan;
  const anchorTime = plan.departureTime ?? getHourStart(now, timeFormat.timeZone);

  const departures = useMemo(
    () =>
      [now, ...listDepartureTimes(now, anchorTime)].map((time) => {
        const flight = computeFlight(route, airspeedKt, time);
        return {
          time,
          findingCount: countFindings(listRouteItems(route, flight, { limits, isStale })),
        };
      }),
    [airspeedKt, anchorTime, isStale, limits, now, route],
  );
  const selectedFlight = useMemo(
    () => computeFlight(route, airspeedKt, departureTime),
    [airspeedKt, departureTime, route],
  );
  const items = useMemo(
    () => listRouteItems(route, selectedFlight, { limits, isStale }),
    [isStale, limits, route, selectedFlight],
  );
  const context: TextContext = {
    route,
    now,
    formatDeviceTime: (instant) => formatDayAndTime(instant, now, timeFormat),
  };

  return (
    <>
      <SummaryBanner
        flight={selectedFlight}
        airspeedKt={airspeedKt}
        findingCount={countFindings(items)}
        context={context}
      />
      <DepartureStrip
        departures={departures}
        selectedTime={departureTime}
        onSelect={onDepartureChange}
      />
      <RouteMap route={route} items={items} />
      <RouteItemList items={items} context={context} />
    </>
  );
}
