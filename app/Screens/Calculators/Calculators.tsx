import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ChipGroup } from '@Components/Controls/ChipGroup';
import { Screen } from '@Components/Layout/Screen';
import { SourceFooter } from '@Components/States/SourceFooter';
import type { ScreenProps } from '@Types/navigation';

import { CloudBaseCalculator } from './Components/CloudBaseCalculator';
import { CrosswindCalculator } from './Components/CrosswindCalculator';
import { DensityAltitudeCalculator } from './Components/DensityAltitudeCalculator';
import { HumidityCalculator } from './Components/HumidityCalculator';
import { StationFillSection } from './Components/StationFillSection';
import { UnitConverter } from './Components/UnitConverter';
import { useCalculatorForm } from './hooks/useCalculatorForm';
import { useStyles } from './styles';

const CALCULATOR_NAMES = [
  'crosswind',
  'densityAltitude',
  'cloudBase',
  'humidity',
  'converter',
] as const;

const CALCULATORS = {
  crosswind: CrosswindCalculator,
  densityAltitude: DensityAltitudeCalculator,
  cloudBase: CloudBaseCalculator,
  humidity: HumidityCalculator,
  converter: UnitConverter,
};

export function Calculators({ navigation, route }: ScreenProps<'Calculators'>): ReactNode {
  const { t } = useTranslation('calculators');
  const styles = useStyles();
  const form = useCalculatorForm();
  const [name, setName] = useState<keyof typeof CALCULATORS>('crosswind');
  const Calculator = CALCULATORS[name];
  const usesForm = name !== 'converter';

  return (
    <Screen title={t('title')}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.selector}
        contentContainerStyle={styles.selectorContent}
      >
        <ChipGroup
          label={t('title')}
          options={CALCULATOR_NAMES}
          value={name}
          getOptionLabel={(option) => t(`names.${option}`)}
          onChange={setName}
        />
      </ScrollView>
      {usesForm && (
        <StationFillSection
          form={form}
          requestedStationId={route.params?.stationId}
          onRequestStation={(stationId) => navigation.setParams({ stationId })}
        />
      )}
      <Calculator form={form} />
      {usesForm && form.fill && <SourceFooter source={form.fill.source} />}
    </Screen>
  );
}
