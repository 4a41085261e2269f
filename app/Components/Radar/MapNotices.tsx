import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@Components/Badge';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { MapAlerts } from '@Hooks/Alerts/useMapAlerts';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import type { LayerFrames } from '@Hooks/Radar/useLayerFrames';
import { type MapNotice, usePlaceNotices, useStatusNotices } from '@Hooks/Radar/useMapNotices';
import type { Place } from '@Types/place';

import { NoticeList } from './NoticeList';
import { NoticeSummaryButton } from './NoticeSummaryButton';
import { MAX_PANEL_WIDTH } from './styles';
import { UrgentAlertButton } from './UrgentAlertButton';

/** In a shorter window, a full notice would reach the place at the center of the map. */
const MIN_HEIGHT_FOR_FULL_NOTICE = 780;

interface MapNoticesProps {
  place: Place;
  alerts: MapAlerts;
  imagery: LayerFrames;
  /** The notices about the imagery, the most important first. */
  notices: MapNotice[];
}

/** Shows at most one notice in full, so that the place and its warning stay visible. */
export function MapNotices({ place, alerts, imagery, notices }: MapNoticesProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout() || height < MIN_HEIGHT_FOR_FULL_NOTICE;
  const allNotices = [...notices, ...usePlaceNotices(place, alerts, imagery.status)];
  const statusNotices = useStatusNotices(imagery, alerts);
  const summarizedNotices = isCompact ? [...allNotices, ...statusNotices] : allNotices.slice(1);

  return (
    <View style={styles.list}>
      <UrgentAlertButton place={place} />
      {!isCompact && <NoticeList notices={allNotices.slice(0, 1)} />}
      <WrapRow style={styles.row}>
        {summarizedNotices.length > 0 && <NoticeSummaryButton notices={summarizedNotices} />}
        {!isCompact &&
          statusNotices.map(({ hue = 'orange', icon, message }) => (
            <Badge key={message} variant="tinted" hue={hue} icon={icon} label={message} />
          ))}
      </WrapRow>
    </View>
  );
}

const useStyles = createStyles(() => ({
  list: { maxWidth: MAX_PANEL_WIDTH, gap: SPACING.sm, pointerEvents: 'box-none' },
  row: { pointerEvents: 'box-none' },
}));
