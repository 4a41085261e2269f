import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { Card } from '@Components/Layout/Card';

import type { CalculatorForm } from '../hooks/useCalculatorForm';
import { NORTH_REFERENCES } from '../stationFill';
import { CrosswindResult } from './CrosswindResult';
import { FieldGrid } from './FieldGrid';
import { RunwayDiagram } from './RunwayDiagram';
import { StationWindNotices } from './StationWindNotices';

export function CrosswindCalculator({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation('calculators');
  const { inputs, fill, runwayId } = form;
  const runwayOptions = fill?.runways ?? [];
  const isWindVariable = form.texts.windDirection === '' && Boolean(fill?.metar.wind?.isVariable);
  return (
    <>
      <Card>
        <RunwayDiagram
          headingDeg={inputs.runwayHeading.value}
          windDirectionDeg={inputs.windSpeed.value === 0 ? undefined : inputs.windDirection.value}
          runwayId={runwayId}
        />
        <CrosswindResult inputs={inputs} isWindVariable={isWindVariable} />
        {runwayOptions.length > 0 && (
          <View>
            <AppText aria-hidden variant="caption" color="textSecondary">
              {t('crosswind.runway')}
            </AppText>
            <ChipGroup
              label={t('crosswind.runway')}
              options={runwayOptions.map(({ id }) => id)}
              value={runwayId ?? ''}
              getOptionLabel={(id) => id}
              onChange={form.selectRunway}
            />
          </View>
        )}
      </Card>
      {fill && <StationWindNotices form={form} fill={fill} isWindVariable={isWindVariable} />}
      <SegmentedControl
        label={t('crosswind.north')}
        options={NORTH_REFERENCES}
        value={form.north}
        getOptionLabel={(north) => t(`crosswind.norths.${north}`)}
        onChange={form.changeNorth}
      />
      <FieldGrid form={form} names={['runwayHeading', 'windDirection', 'windSpeed', 'gust']} />
      <AppText variant="caption" color="textSecondary">
        {t(`crosswind.northHints.${form.north}`)}
      </AppText>
    </>
  );
}
