import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import type { Airfield, AviationReport } from '@Types/aviation';
import { buildTafTimeline, getTafStatus } from '@Utils/Aviation/tafTimeline';

import { AppText } from '../AppText';
import { TafCautions } from './TafCautions';
import { TafScrubber } from './TafScrubber';
import { describeTimeline, TimelineChart } from './TimelineChart';

interface TafTimelineProps {
  taf: AviationReport;
  /** Makes the timeline draggable, with the conditions and runway at the selected time. */
  airfield?: Airfield;
}

/** The forecast categories from now on, or the reason why the TAF has none. */
export function TafTimeline({ taf, airfield }: TafTimelineProps): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const [width, handleLayout] = useMeasuredWidth();
  const timeline = buildTafTimeline(taf, now);
  if (!timeline) {
    const status = getTafStatus(taf, now);
    return (
      <AppText color="orange">{t(`taf.${status === 'valid' ? 'noValidity' : status}`)}</AppText>
    );
  }

  return (
    <View onLayout={handleLayout} style={{ gap: SPACING.sm }}>
      {airfield ? (
        <TafScrubber taf={taf} timeline={timeline} airfield={airfield} width={width} />
      ) : (
        <View accessible role="img" aria-label={describeTimeline(timeline)}>
          <TimelineChart timeline={timeline} width={width} />
        </View>
      )}
      <TafCautions taf={taf} timeline={timeline} />
    </View>
  );
}
