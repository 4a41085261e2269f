import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import type { Airfield, AviationReport } from '@Types/aviation';
import { listTafCautions } from '@Utils/Aviation/tafCautions';
import { buildTafTimeline, getTafStatus } from '@Utils/Aviation/tafTimeline';

import { CautionList } from './CautionList';
import { CautionText } from './CautionText';
import { TafScrubber } from './TafScrubber';
import { describeTimeline, TimelineChart } from './TimelineChart';

interface TafTimelineProps {
  taf: AviationReport;
  /** The station's latest observation, which is compared with the forecast. */
  metar?: AviationReport | null;
  /** Makes the timeline draggable, with the conditions and runway at the selected time. */
  airfield?: Airfield;
}

/** The forecast categories from now on, or the reason why the TAF has none. */
export function TafTimeline({ taf, metar, airfield }: TafTimelineProps): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const [width, handleLayout] = useMeasuredWidth();
  const timeline = buildTafTimeline(taf, now);
  if (!timeline) {
    const status = getTafStatus(taf, now);
    return <CautionText message={t(`taf.${status === 'valid' ? 'noValidity' : status}`)} />;
  }

  return (
    <View onLayout={handleLayout} style={{ gap: SPACING.sm }}>
      <CautionList messages={listTafCautions({ taf, metar }, now, formatDeviceTime)} />
      {airfield ? (
        <TafScrubber taf={taf} timeline={timeline} airfield={airfield} width={width} />
      ) : (
        <View accessible role="img" aria-label={describeTimeline(timeline)}>
          <TimelineChart timeline={timeline} width={width} />
        </View>
      )}
    </View>
  );
}
