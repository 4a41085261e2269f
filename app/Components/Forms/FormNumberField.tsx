import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { formatRangeError, type NumberRule, parseNumberInput } from '@Utils/numberInput';

import { NumberField } from './NumberField';

interface FormNumberFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  rule: NumberRule;
  isRequired?: boolean;
  label: string;
  unit: string;
  placeholder?: string;
}

/** A `NumberField` whose text is a form value that is validated against `rule`. */
export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  rule,
  isRequired,
  ...fieldProps
}: FormNumberFieldProps<Values>): ReactNode {
  function validateText(text: string): string | undefined {
    const { value, errorMessage } = parseNumberInput(text, rule);
    return errorMessage ?? (isRequired && value === undefined ? formatRangeError(rule) : undefined);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  return (
    <NumberField
      {...fieldProps}
      text={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
