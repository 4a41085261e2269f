import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computeCloudBaseAglFt } from '../formulas';
import type { CalculatorForm } from '../hooks/useCalculatorForm';
import { FieldGrid } from './FieldGrid';
import { ResultCard } from './ResultCard';
import { ResultValue } from './ResultValue';

export function CloudBaseCalculator({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation('calculators');
  const { temperature, dewPoint, elevation } = form.inputs;
  const aglFt =
    temperature.value === undefined || dewPoint.value === undefined
      ? undefined
      : computeCloudBaseAglFt(temperature.value, dewPoint.value);
  const mslFt =
    aglFt === undefined || elevation.value === undefined ? undefined : aglFt + elevation.value;

  return (
    <>
      <ResultCard icon="cloud" hue="teal" explanation={t('cloudBase.explanation')}>
        <ResultValue label={t('cloudBase.aboveGround')} value={aglFt} unit={t('units.ft')} />
        <ResultValue label={t('cloudBase.aboveSeaLevel')} value={mslFt} unit={t('units.ft')} />
      </ResultCard>
      <FieldGrid form={form} names={['temperature', 'dewPoint', 'elevation']} />
    </>
  );
}
