import { useNavigation } from '@react-navigation/native';

import type { SourcedData } from '@Types/api';
import type { AviationReport } from '@Types/aviation';

/** Returns a function that opens a decoded report, given the response that contained it. */
export function useOpenReport(): (report: AviationReport, origin: SourcedData) => void {
  const navigation = useNavigation();
  return (report, { source, fetchedAt }) =>
    navigation.navigate('ReportDetail', { report, origin: { source, fetchedAt } });
}
