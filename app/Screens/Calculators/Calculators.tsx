import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@Components/Controls/ChipGroup';
import { Screen } from '@Components/Layout/Screen';
import { ScrollRow } from '@Components/Layout/ScrollRow';
import { SourceFooter } from '@Components/States/SourceFooter';
import type { ScreenProps } from '@Types/navigation';

import { CloudBaseCalculator } from './Components/CloudBaseCalculator';
import { CrosswindCalculator } from './Components/CrosswindCalculator';
import { DensityAltitudeCalculator } from './Components/DensityAltitudeCalculator';
import { HumidityCalculator } from './Components/HumidityCalculator';
import { StationFillSection } from './Components/StationFillSection';
import { UnitConverter } from './Components/UnitConverter';
import { useCalculatorForm } from './hooks/useCalculatorForm';
import { INITIAL_CONVERSION } from './unitConversion';

const CALCULATOR_NAMES = [
  'crosswind',
  'densityAltitude',
  'cloudBase',
  'humidity',
  'converter',
] as const;

const FORM_CALCULATORS = {
  crosswind: CrosswindCalculator,
  densityAltitude: DensityAltitudeCalculator,
  cloudBase: CloudBaseCalculator,
  humidity: HumidityCalculator,
};

export function Calculators({ navigation, route }: ScreenProps<'Calculators'>): ReactNode {
  const { t } = useTranslation('calculators');
  const form = useCalculatorForm(route.params?.stationId !== undefined);
  const [name, setName] = useState<(typeof CALCULATOR_NAMES)[number]>('crosswind');
  const [conversion, setConversion] = useState(INITIAL_CONVERSION);
  const Calculator = name === 'converter' ? null : FORM_CALCULATORS[name];

  return (
    <Screen title={t('title')}>
      <ScrollRow>
        <ChipGroup
          label={t('title')}
          options={CALCULATOR_NAMES}
          value={name}
          getOptionLabel={(option) => t(`names.${option}`)}
          onChange={setName}
        />
      </ScrollRow>
      {Calculator && (
        <StationFillSection
          form={form}
          requestedStationId={route.params?.stationId}
          onRequestStation={(stationId) => navigation.setParams({ stationId })}
        />
      )}
      {Calculator ? (
        <Calculator form={form} />
      ) : (
        <UnitConverter conversion={conversion} onChange={setConversion} />
      )}
      {Calculator && form.fill && <SourceFooter source={form.fill.source} />}
    </Screen>
  );
}
