import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueryResult } from '@Api/useServerQuery';
import { AppText } from '@Components/AppText';
import { CategoryDot } from '@Components/Aviation/CategoryDot';
import { type CautionKind, CautionMark } from '@Components/Aviation/CautionMark';
import { TextLink } from '@Components/Controls/TextLink';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Notice } from '@Components/Notice';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import { createStyles } from '@Contexts/ThemeContext';
import { useHasPersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import type { ApiSchemas } from '@Types/api';
import { formatCategory } from '@Utils/Aviation/flightCategory';
import { formatFailure } from '@Utils/requestFailure';

import { listMarkerStations } from '../markerStations';

type StationMap = ApiSchemas['StationMap'];

const LEGEND_ITEMS = ['VFR', 'MVFR', 'IFR', 'LIFR', 'Unknown', 'stale'] as const;

function getCoverage({ stations, totalCount }: StationMap): 'empty' | 'thinned' | 'complete' {
  if (totalCount === 0) return 'empty';
  return stations.flatMap(listMarkerStations).length < totalCount ? 'thinned' : 'complete';
}

export function MapLegend({ query }: { query: QueryResult<StationMap> }): ReactNode {
  const { t } = useTranslation(['aviation', 'common']);
  const styles = useStyles();
  const cautionKinds: CautionKind[] = useHasPersonalLimits() ? ['hazard', 'unchecked'] : ['hazard'];
  const { data } = query;

  if (!data && query.isOffline) {
    return (
      <Notice icon="cloud-offline-outline" message={formatFailure(query)}>
        <TextLink label={t('common:actions.retry')} onPress={query.refetch} />
      </Notice>
    );
  }

  return (
    <>
      <OutdatedStatus query={query} />
      {!query.isOffline && (
        <AppText variant="captionStrong">
          {data ? t(`map.${getCoverage(data)}`) : t('common:states.loading')}
        </AppText>
      )}
      <WrapRow>
        {LEGEND_ITEMS.map((category) => (
          <View key={category} style={styles.item}>
            <CategoryDot category={category} />
            <AppText variant="axis">
              {category === 'stale' ? t('stale') : formatCategory(category)}
            </AppText>
          </View>
        ))}
        {cautionKinds.map((kind) => (
          <View key={kind} style={styles.item}>
            <CautionMark kind={kind} />
            <AppText variant="axis">{t(`map.${kind}Legend`)}</AppText>
          </View>
        ))}
      </WrapRow>
      <AppText variant="caption" color="textSecondary">
        {t('map.windLegend')}
      </AppText>
      <SourceFooter source={data?.source ?? PROVIDER_NAMES.aviation} query={query} />
    </>
  );
}

const useStyles = createStyles(() => ({
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
