import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { ChipGroup } from '@Components/ChipGroup';
import { Notice } from '@Components/Notice';
import { SegmentedControl } from '@Components/SegmentedControl';

import { type CalculatorForm, NORTH_REFERENCES } from '../hooks/useCalculatorForm';
import type { StationFill } from '../stationFill';
import { CrosswindResult } from './CrosswindResult';
import { FieldGrid } from './FieldGrid';
import { RunwayDiagram } from './RunwayDiagram';

function StationNotices({ fill: { stationId, metar, runways } }: { fill: StationFill }): ReactNode {
  const { t } = useTranslation('calculators');
  const { wind } = metar;
  return (
    <>
      {wind?.isVariable && wind.directionDeg === null && (
        <Notice message={t('crosswind.variableWind')} />
      )}
      {wind && wind.variableFromDeg !== null && (
        <Notice
          message={t('crosswind.windRange', { from: wind.variableFromDeg, to: wind.variableToDeg })}
        />
      )}
      {runways.length === 0 && <Notice message={t('crosswind.noRunways', { stationId })} />}
    </>
  );
}

export function CrosswindCalculator({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation('calculators');
  const { inputs, runwayOptions, runwayId } = form;
  return (
    <>
      <Card>
        <RunwayDiagram
          headingDeg={inputs.runwayHeading.value}
          windDirectionDeg={inputs.windSpeed.value === 0 ? undefined : inputs.windDirection.value}
          runwayId={runwayId}
        />
        <CrosswindResult inputs={inputs} />
        {runwayOptions.length > 0 && (
          <ChipGroup
            label={t('crosswind.runway')}
            options={runwayOptions.map(({ id }) => id)}
            value={runwayId ?? ''}
            getOptionLabel={(id) => id}
            onChange={form.selectRunway}
          />
        )}
      </Card>
      {form.fill && <StationNotices fill={form.fill} />}
      <FieldGrid form={form} names={['runwayHeading', 'windDirection', 'windSpeed', 'gust']} />
      <SegmentedControl
        label={t('crosswind.north')}
        options={NORTH_REFERENCES}
        value={form.north}
        getOptionLabel={(north) => t(`crosswind.norths.${north}`)}
        onChange={form.changeNorth}
      />
      <AppText variant="caption" color="textSecondary">
        {t(`crosswind.northHints.${form.north}`)}
      </AppText>
    </>
  );
}
