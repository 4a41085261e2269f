import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertRadarMap } from '@Components/Alerts/AlertRadarMap';
import { Touchable } from '@Components/Controls/Touchable';
import { Notice } from '@Components/Notice';
import type { Alert } from '@Types/alert';
import type { Place } from '@Types/place';
import { getAlertBounds } from '@Utils/Alerts/alertGeometry';
import type { TimeFormat } from '@Utils/timeFormat';

interface AlertMapCardProps {
  alert: Alert;
  place: Place;
  timeFormat: TimeFormat;
  /** The previous screen already shows the area on the radar. */
  isOpenedFromMap: boolean;
}

export function AlertMapCard({ isOpenedFromMap, ...mapProps }: AlertMapCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const bounds = getAlertBounds(mapProps.alert);
  if (!bounds) return <Notice icon="map-outline" hue="gray" message={t('detail.noMap')} />;

  function openRadar(): void {
    if (isOpenedFromMap) navigation.goBack();
    else navigation.navigate('Radar', { layerKind: 'radar' }, { pop: true });
  }

  return (
    <Touchable aria-label={`${t('mapLabel')}. ${t('map.open')}`} onPress={openRadar}>
      <AlertRadarMap {...mapProps} bounds={bounds} isInteractive={false} />
    </Touchable>
  );
}
