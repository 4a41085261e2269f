import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { getTopicAppearance } from '@Components/Products/topicAppearance';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { ApiSchemas } from '@Types/api';

import { RiskLink } from './RiskLink';

export function MapLayerLink({ topic }: { topic: ApiSchemas['ProductTopic'] }): ReactNode {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const place = useSelectedPlace();
  const openers = {
    lightning: () => navigation.navigate('Radar', { layerKind: 'lightning' }),
    stations: () => navigation.navigate('StationMap'),
    severe: () => navigation.navigate('Outlook', { hazard: 'severe' }),
    rainfall: () => navigation.navigate('Outlook', { hazard: 'rainfall' }),
    cyclones: () => navigation.navigate('Cyclones'),
  };
  const layer = topic.mapLayer;
  if (layer === null || !(layer in openers)) return null;

  const link = (
    <ListRow
      icon="map"
      hue={getTopicAppearance(topic.id).hue}
      title={t(`mapLayers.${layer}.title`)}
      subtitle={t(`mapLayers.${layer}.subtitle`)}
      onPress={openers[layer]}
    />
  );
  if (!place || (layer !== 'severe' && layer !== 'rainfall')) return link;
  return (
    <RiskLink place={place} hazard={layer}>
      {link}
    </RiskLink>
  );
}
