import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { Card } from '@Components/Layout/Card';
import { useNow } from '@Contexts/NowContext';
import { usePersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import { selectLimits } from '@Utils/Aviation/personalLimits';
import { NORTH_REFERENCES } from '@Utils/Aviation/runwayWind';

import type { CalculatorForm } from '../hooks/useCalculatorForm';
import { CrosswindResult } from './CrosswindResult';
import { FieldGrid } from './FieldGrid';
import { RunwayChips } from './RunwayChips';
import { RunwayDiagram } from './RunwayDiagram';
import { StationWindNotices } from './StationWindNotices';

export function CrosswindCalculator({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation('calculators');
  const { inputs, fill, runwayId } = form;
  const now = useNow();
  const limits = selectLimits(usePersonalLimits(), fill?.position ?? null, {
    start: now,
    end: now,
  });
  const isWindVariable = form.texts.windDirection === '' && Boolean(fill?.metar.wind?.isVariable);
  return (
    <>
      <Card>
        <RunwayDiagram
          headingDeg={inputs.runwayHeading.value}
          windDirectionDeg={inputs.windSpeed.value === 0 ? undefined : inputs.windDirection.value}
          runwayId={runwayId}
        />
        <CrosswindResult inputs={inputs} limits={limits} isWindVariable={isWindVariable} />
        {Boolean(fill?.runways.length) && <RunwayChips form={form} limits={limits} />}
      </Card>
      {fill && (
        <StationWindNotices
          form={form}
          fill={fill}
          limits={limits}
          isWindVariable={isWindVariable}
        />
      )}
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
