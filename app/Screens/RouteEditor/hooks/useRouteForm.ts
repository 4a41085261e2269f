import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStationSearchMutation } from '@Api/Aviation/stationSearchQuery';
import { REQUEST_TIMEOUT_MS } from '@Constants/limits';
import type { FlightPlan, StationSummary } from '@Types/aviation';
import { isAirportCode } from '@Utils/Aviation/stationIds';
import { parseNumberInput } from '@Utils/numberInput';

import {
  AIRSPEED_RULE,
  ALTITUDE_RULE,
  findStationByCode,
  parseRouteCodes,
  type RouteError,
  validateRoute,
} from '../routeInput';

export interface RouteFormValues {
  stations: string;
  altitude: string;
  airspeed: string;
  departureTime: number | null;
}

interface RouteForm {
  control: Control<RouteFormValues>;
  isSubmitting: boolean;
  /** Calls `onValid` unless a field gets an error. */
  submitForm: (onValid: (plan: FlightPlan) => void) => void;
}

export function useRouteForm(initialPlan: FlightPlan | null): RouteForm {
  const { t } = useTranslation('aviation');
  const { mutateAsync: searchStations } = useStationSearchMutation();
  const { control, formState, handleSubmit, setError } = useForm<RouteFormValues>({
    values: {
      stations: initialPlan?.stationIds.join(' ') ?? '',
      altitude: String(initialPlan?.altitudeFt ?? ''),
      airspeed: String(initialPlan?.airspeedKt ?? ''),
      departureTime: initialPlan?.departureTime ?? null,
    },
  });

  async function findStation(code: string): Promise<StationSummary | undefined> {
    const search = await searchStations({ query: code, timeoutMs: REQUEST_TIMEOUT_MS });
    return findStationByCode(code, search.stations);
  }

  async function resolveStationIds(
    codes: string[],
    altitudeFt: number,
  ): Promise<string[] | RouteError> {
    const stations = await Promise.all(codes.map(findStation)).catch(() => null);
    if (stations) {
      return (
        validateRoute(codes, stations, altitudeFt) ??
        stations.flatMap((station) => station?.icao ?? [])
      );
    }
    // IDs pass unchecked, because the route's response can be stored on the device.
    const token = codes.find(isAirportCode);
    return token ? { field: 'stations', message: t('lookup.unresolvedCode', { token }) } : codes;
  }

  function submitForm(onValid: (plan: FlightPlan) => void): void {
    void handleSubmit(async ({ stations, altitude, airspeed, departureTime }) => {
      const altitudeFt = Math.round(Number(parseNumberInput(altitude, ALTITUDE_RULE).value));
      const airspeedKt = Math.round(Number(parseNumberInput(airspeed, AIRSPEED_RULE).value));
      const result = await resolveStationIds(parseRouteCodes(stations), altitudeFt);
      if ('field' in result) setError(result.field, { message: result.message });
      else onValid({ stationIds: result, altitudeFt, airspeedKt, departureTime });
    })();
  }

  return { control, isSubmitting: formState.isSubmitting, submitForm };
}
