import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import { Divider } from '@Components/Layout/Divider';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import { formatDayAndTime } from '@Utils/timeFormat';
import { formatPressure } from '@Utils/unitFormat';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Heading } from '../Heading';
import { Metric, MetricRow } from '../Metric';
import { EmptyState } from '../States/EmptyState';
import {
  describeStormClass,
  formatStormMovement,
  formatStormPosition,
  formatStormWind,
  type Storm,
} from './stormFormat';

function StormDetails({ storm }: { storm: Storm }): ReactNode {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const units = useUnits();

  function openAdvisory(): void {
    // This list can itself be in a viewer, which `navigate` would replace.
    navigation.dispatch(StackActions.push('ProductViewer', { summary: storm.advisory }));
  }

  return (
    <>
      <WrapRow variant="justified">
        <Heading variant="title">{storm.name}</Heading>
        <Badge {...describeStormClass(storm)} />
      </WrapRow>
      <MetricRow>
        <Metric label={t('storms.wind')} value={formatStormWind(storm, units)} />
        <Metric label={t('storms.movement')} value={formatStormMovement(storm, units)} />
        <Metric label={t('storms.pressure')} value={formatPressure(storm.pressureHpa, units)} />
      </MetricRow>
      <WrapRow variant="justified">
        <AppText variant="caption" color="textSecondary">
          {formatStormPosition(storm)}
        </AppText>
        <WrapRow>
          <Chip
            icon="map-outline"
            label={t('storms.track')}
            onPress={() => navigation.navigate('Cyclones', { stormId: storm.id })}
          />
          {storm.advisory && (
            <Chip
              icon="document-text-outline"
              label={t('storms.advisory')}
              onPress={openAdvisory}
            />
          )}
        </WrapRow>
      </WrapRow>
    </>
  );
}

export function StormList({
  storms,
  checkedAt,
}: {
  storms: Storm[];
  checkedAt: string;
}): ReactNode {
  const { t } = useTranslation('products');
  const now = useNow();
  const timeFormat = useTimeFormat();
  if (storms.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="aperture"
        hue="pink"
        message={t('storms.none', { time: formatDayAndTime(checkedAt, now, timeFormat) })}
        detail={t('storms.coverage')}
      />
    );
  }
  return storms.map((storm, index) => (
    <Fragment key={storm.id}>
      {index > 0 && <Divider />}
      <StormDetails storm={storm} />
    </Fragment>
  ));
}
