import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@Components/Forms/NumberField';
import { WrapRow } from '@Components/Layout/WrapRow';

import { type FieldName, getAltimeterUnit } from '../fields';
import type { CalculatorForm } from '../hooks/useCalculatorForm';

const SIGNED_FIELDS: FieldName[] = ['elevation', 'temperature', 'dewPoint'];
const COMPLETE_LENGTHS: Partial<Record<FieldName, number>> = {
  runwayHeading: 3,
  gust: 2,
  altimeter: 4,
};

export function FieldGrid({
  form,
  names,
}: {
  form: CalculatorForm;
  names: FieldName[];
}): ReactNode {
  const { t } = useTranslation('calculators');
  const units = {
    runwayHeading: form.north,
    windDirection: form.north,
    windSpeed: 'kt',
    gust: 'kt',
    elevation: 'ft',
    altimeter: getAltimeterUnit(form.texts.altimeter),
    temperature: 'C',
    dewPoint: 'C',
  } as const;

  return (
    <WrapRow variant="tiles">
      {names.map((name) => (
        <NumberField
          key={name}
          label={t(`fields.${name}`)}
          unit={t(`units.${units[name]}`)}
          text={form.texts[name]}
          errorMessage={form.inputs[name].errorMessage}
          completeLength={COMPLETE_LENGTHS[name]}
          isSigned={SIGNED_FIELDS.includes(name)}
          onChangeText={(text) => form.editField(name, text)}
        />
      ))}
    </WrapRow>
  );
}
