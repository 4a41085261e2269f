import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computeRelativeHumidityPct } from '@Utils/humidity';

import type { CalculatorForm } from '../hooks/useCalculatorForm';
import { FieldGrid } from './FieldGrid';
import { ResultCard } from './ResultCard';
import { ResultValue } from './ResultValue';

export function HumidityCalculator({ form }: { form: CalculatorForm }): ReactNode {
  const { t } = useTranslation('calculators');
  const { temperature, dewPoint } = form.inputs;
  const humidityPct =
    temperature.value === undefined || dewPoint.value === undefined
      ? undefined
      : computeRelativeHumidityPct(temperature.value, dewPoint.value);

  return (
    <>
      <ResultCard icon="water" hue="blue" explanation={t('humidity.explanation')}>
        <ResultValue label={t('humidity.result')} value={humidityPct} unit="%" />
      </ResultCard>
      <FieldGrid form={form} names={['temperature', 'dewPoint']} />
    </>
  );
}
