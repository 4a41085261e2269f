import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@Components/Badge';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { MapAlerts } from '@Hooks/Alerts/useMapAlerts';
import { useUrgentAlert } from '@Hooks/Alerts/useUrgentAlert';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import { useIsShortWindow } from '@Hooks/Radar/useIsShortWindow';
import type { LayerFrames } from '@Hooks/Radar/useLayerFrames';
import { type MapNotice, usePlaceNotices, useStatusNotices } from '@Hooks/Radar/useMapNotices';
import type { Place } from '@Types/place';

import { NoticeList } from './NoticeList';
import { NoticeSummaryButton } from './NoticeSummaryButton';
import { MAX_PANEL_WIDTH } from './styles';
import { UrgentAlertButton } from './UrgentAlertButton';

interface MapNoticesProps {
  place: Place;
  alerts: MapAlerts;
  imagery: LayerFrames;
  /** The notices about the imagery, the most important first. */
  notices: MapNotice[];
  /** A second row would cover the place, so a warning and the notices share one. */
  isSingleRow?: boolean;
}

/** Shows at most one notice in full, so that the place and its warning stay visible. */
export function MapNotices({
  place,
  alerts,
  imagery,
  notices,
  isSingleRow,
}: MapNoticesProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const urgentAlert = useUrgentAlert(place);
  const isShortWindow = useIsShortWindow();
  const isCompact = useIsCompactLayout() || isShortWindow;
  const allNotices = [...notices, ...usePlaceNotices(place, alerts, imagery.status)];
  const statusNotices = useStatusNotices(imagery, alerts);
  const summarizedNotices = isCompact ? [...allNotices, ...statusNotices] : allNotices.slice(1);

  if (isSingleRow && urgentAlert && summarizedNotices.length > 0) {
    return (
      <View style={styles.singleRow}>
        <UrgentAlertButton alert={urgentAlert} isShort />
        <NoticeSummaryButton notices={summarizedNotices} isIconOnly={isLargeText} />
      </View>
    );
  }

  return (
    <View style={styles.list}>
      {urgentAlert && <UrgentAlertButton alert={urgentAlert} />}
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
  singleRow: { flexDirection: 'row', gap: SPACING.xs, pointerEvents: 'box-none' },
  row: { pointerEvents: 'box-none' },
}));
