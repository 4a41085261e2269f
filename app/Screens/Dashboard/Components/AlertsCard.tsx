import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHECK_STATUS_SYMBOLS } from '@Components/Alerts/checkStatusSymbols';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/Lists/ListRow';
import { useNow } from '@Contexts/NowContext';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { useTimeFormat } from '@Hooks/useUnits';
import { selectBannerAlert } from '@Utils/Alerts/alertThreat';
import { formatDayAndTime } from '@Utils/timeFormat';

import type { DashboardCardProps } from '../cardProps';
import { AlertBanner } from './AlertBanner';

export function AlertsCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const now = useNow();
  const isNarrowLayout = useIsNarrowLayout();
  const timeFormat = useTimeFormat(usePlaceTimeZone(place));
  const { alerts, status, query } = usePlaceAlerts(place);
  const bannerAlert = selectBannerAlert(alerts);
  const time = query.data && formatDayAndTime(query.data.fetchedAt, now, timeFormat);

  if (!bannerAlert) {
    const symbol = CHECK_STATUS_SYMBOLS[status];
    return (
      <ListRow
        {...symbol}
        // A narrow row omits its leading icon, which here carries the status.
        accessory={isNarrowLayout && <Icon name={symbol.icon} size={24} color={symbol.hue} />}
        title={t(`status.${status}`)}
        subtitle={t(`statusHint.${status}`, { time })}
        onPress={() => navigation.navigate('Alerts')}
      />
    );
  }

  return <AlertBanner alert={bannerAlert} place={place} />;
}
