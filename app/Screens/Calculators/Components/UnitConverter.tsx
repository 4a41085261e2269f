import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@Components/Controls/ChipGroup';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { NumberField } from '@Components/Forms/NumberField';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { parseNumberInput } from '@Utils/numberInput';

import { type Conversion, convertValue, QUANTITY_NAMES, QUANTITY_UNITS } from '../unitConversion';
import { ResultValue } from './ResultValue';

const MAX_VALUE = 1_000_000;

interface UnitConverterProps {
  conversion: Conversion;
  onChange: (conversion: Conversion) => void;
}

export function UnitConverter({ conversion, onChange }: UnitConverterProps): ReactNode {
  const { t } = useTranslation('calculators');
  const { quantity, sourceNames, text } = conversion;
  const units = QUANTITY_UNITS[quantity];
  const source = units.find(({ name }) => name === sourceNames[quantity]) ?? units[0];
  // Only an altitude can be below the zero of its base unit.
  const min = quantity === 'altitude' ? -MAX_VALUE : (source.minValue ?? 0);
  const { value, errorMessage } = parseNumberInput(text, {
    min,
    max: MAX_VALUE,
    isWhole: source.name === 'ft',
  });

  return (
    <>
      <Card title={t('converter.quantity')}>
        <ChipGroup
          label={t('converter.quantity')}
          options={QUANTITY_NAMES}
          value={quantity}
          getOptionLabel={(name) => t(`converter.quantities.${name}`)}
          onChange={(name) => onChange({ ...conversion, quantity: name })}
        />
      </Card>
      <SegmentedControl
        label={t('converter.source')}
        options={units.map(({ name }) => name)}
        value={source.name}
        getOptionLabel={(name) => t(`units.${name}`)}
        onChange={(name) =>
          onChange({ ...conversion, sourceNames: { ...sourceNames, [quantity]: name } })
        }
      />
      <WrapRow variant="tiles">
        <NumberField
          label={t('converter.value')}
          unit={t(`units.${source.name}`)}
          text={text}
          errorMessage={errorMessage}
          isSigned={min < 0}
          onChangeText={(nextText) => onChange({ ...conversion, text: nextText })}
        />
      </WrapRow>
      <Card>
        <WrapRow variant="tiles">
          {units
            .filter((target) => target !== source)
            .map((target) => (
              <ResultValue
                key={target.name}
                label={t(`unitNames.${target.name}`)}
                value={value === undefined ? undefined : convertValue(value, source, target)}
                unit={t(`units.${target.name}`)}
                maxDecimalCount={target.decimalCount}
              />
            ))}
        </WrapRow>
      </Card>
    </>
  );
}
