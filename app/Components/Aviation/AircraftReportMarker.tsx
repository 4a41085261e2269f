import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import type { AircraftReportSummary } from '@Types/aviation';
import { getReportHue } from '@Utils/Aviation/advisories';

const AIRCRAFT_PATH = 'M14 8v11m-5.5-4.5L14 12l5.5 2.5M12 19.5h4';
const EXCLAMATION_PATH = 'M14 8.5V15m0 4v.1';

/** A diamond, so that it differs from a station's dot in shape as well as color. */
export function AircraftReportMarker({ report }: { report: AircraftReportSummary }): ReactNode {
  const { colors, hues } = useTheme();
  return (
    <Svg width={28} height={28} stroke={colors.onFill} strokeLinejoin="round" strokeLinecap="round">
      <Path d="M14 1 27 14 14 27 1 14Z" fill={hues[getReportHue(report)].fill} />
      <Path d={report.hasHazard ? EXCLAMATION_PATH : AIRCRAFT_PATH} fill="none" strokeWidth={2} />
    </Svg>
  );
}
