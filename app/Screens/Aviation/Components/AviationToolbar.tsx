import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import { ScrollRow } from '@Components/Layout/ScrollRow';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';

const CHARTS_TOPIC_ID = 'aviation-graphics';

export function AviationToolbar(): ReactNode {
  const { t } = useTranslation(['aviation', 'routeWeather']);
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <ScrollRow>
      <Chip
        isPrimary
        icon="git-commit-outline"
        label={t('routeWeather:title')}
        onPress={() => navigation.navigate('RouteEditor')}
      />
      <Chip
        icon="map-outline"
        label={t('tools.map')}
        onPress={() => navigation.navigate('StationMap')}
      />
      <Chip label={t('tools.decode')} onPress={() => navigation.navigate('ReportInput')} />
      <Chip
        label={t('tools.charts')}
        onPress={() => navigation.navigate('ProductTopic', { topicId: CHARTS_TOPIC_ID })}
      />
      {isNarrowLayout && (
        <Chip label={t('tools.calculators')} onPress={() => navigation.navigate('Calculators')} />
      )}
    </ScrollRow>
  );
}
