import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { SourcedData } from '@Types/api';
import type { AircraftReportSummary, AviationReport } from '@Types/aviation';

/** Returns a function that opens a decoded report, given the response that contained it. */
export function useOpenReport(): (report: AviationReport, origin: SourcedData) => void {
  const navigation = useNavigation();
  return (report, { source, fetchedAt }) =>
    navigation.navigate('ReportDetail', { report, origin: { source, fetchedAt } });
}

/** Returns a function that opens a summarized pilot report, which the server then decodes. */
export function useOpenAircraftReport(): (
  report: AircraftReportSummary,
  origin: SourcedData,
) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ raw, observedAt: referenceTime }, { source, fetchedAt }) =>
      navigation.navigate('ReportDetail', { raw, referenceTime, origin: { source, fetchedAt } }),
    [navigation],
  );
}
