import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@Utils/unitFormat';

import { computeDensityAltitudeFt, computeIsaTempC, computePressureAltitudeFt } from '../formulas';
import type { CalculatorForm } from '../hooks/useCalculatorForm';
import { FieldGrid } from './FieldGrid';
import { ResultCard } from './ResultCard';
import { ResultValue } from './ResultValue';

export function DensityAltitudeCalculator({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation('calculators');
  const { elevation, altimeter, temperature } = form.inputs;
  const pressureAltitudeFt =
    elevation.value === undefined || altimeter.value === undefined
      ? undefined
      : computePressureAltitudeFt(elevation.value, altimeter.value);
  const densityAltitudeFt =
    pressureAltitudeFt === undefined || temperature.value === undefined
      ? undefined
      : computeDensityAltitudeFt(pressureAltitudeFt, temperature.value);

  return (
    <>
      <ResultCard icon="airplane" hue="yellow" explanation={t('densityAltitude.explanation')}>
        <ResultValue
          label={t('names.densityAltitude')}
          value={densityAltitudeFt}
          unit={t('units.ft')}
        />
        <ResultValue
          label={t('densityAltitude.pressureAltitude')}
          value={pressureAltitudeFt}
          unit={t('units.ft')}
          detail={
            pressureAltitudeFt === undefined
              ? undefined
              : t('densityAltitude.standard', {
                  temperature: formatNumber(computeIsaTempC(pressureAltitudeFt)),
                })
          }
        />
      </ResultCard>
      <FieldGrid form={form} names={['elevation', 'altimeter', 'temperature']} />
    </>
  );
}
