import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@Components/Controls/Chip';
import { Divider } from '@Components/Layout/Divider';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useUnits } from '@Hooks/useUnits';
import { formatPressure } from '@Utils/unitFormat';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Heading } from '../Heading';
import { Metric, MetricRow } from '../Metric';
import {
  formatStormClass,
  formatStormMovement,
  formatStormPosition,
  formatStormWind,
  getWindHue,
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
        <Badge hue={getWindHue(storm.windKt)} label={formatStormClass(storm)} />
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

interface StormListProps {
  storms: Storm[];
  isOutdated: boolean;
}

export function StormList({ storms, isOutdated }: StormListProps): ReactNode {
  const { t } = useTranslation('products');
  if (storms.length === 0) {
    return (
      <View>
        <Heading variant="title">{t(isOutdated ? 'storms.outdated' : 'storms.none')}</Heading>
        <AppText color="textSecondary">
          {t(isOutdated ? 'storms.outdatedDetail' : 'storms.coverage')}
        </AppText>
      </View>
    );
  }
  return storms.map((storm, index) => (
    <Fragment key={storm.id}>
      {index > 0 && <Divider />}
      <StormDetails storm={storm} />
    </Fragment>
  ));
}
