import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHECK_STATUS_SYMBOLS } from '@Components/Alerts/checkStatusSymbols';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/Lists/ListRow';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { selectBannerAlert } from '@Utils/Alerts/alertThreat';

import type { DashboardCardProps } from '../cardProps';
import { AlertBanner } from './AlertBanner';
import { FULL_WIDTH, StatusLine } from './StatusLine';

export function AlertsCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation(['alerts', 'dashboard']);
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { alerts, status } = usePlaceAlerts(place);
  const bannerAlert = selectBannerAlert(alerts);

  if (bannerAlert) {
    return (
      <View style={FULL_WIDTH}>
        <AlertBanner alert={bannerAlert} place={place} />
      </View>
    );
  }

  const symbol = CHECK_STATUS_SYMBOLS[status];
  const openAlerts = (): void => navigation.navigate('Alerts');
  if (status !== 'failed') {
    const text = status === 'checked' ? t('dashboard:allClear') : t(`status.${status}`);
    return <StatusLine icon={symbol.icon} text={text} onPress={openAlerts} />;
  }

  return (
    <View style={FULL_WIDTH}>
      <ListRow
        {...symbol}
        // A narrow row omits its leading icon, which here carries the status.
        accessory={isNarrowLayout && <Icon name={symbol.icon} size={24} color={symbol.hue} />}
        title={t('status.failed')}
        subtitle={t('statusHint.failed')}
        onPress={openAlerts}
      />
    </View>
  );
}
