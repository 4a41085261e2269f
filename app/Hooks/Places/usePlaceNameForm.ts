import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { MAX_PLACE_NAME_LENGTH } from '@Constants/limits';
import { placeNameSchema } from '@Stores/placesStore';

interface PlaceNameForm {
  fieldProps: TextInputProps & { label: string; errorMessage: string | undefined };
  hasChanges: boolean;
  submitForm: () => void;
}

/** `onSubmit` receives a valid, trimmed name. */
export function usePlaceNameForm(
  initialName: string,
  onSubmit: (name: string) => void,
): PlaceNameForm {
  const { t } = useTranslation('places');
  const form = useForm({ mode: 'onChange', defaultValues: { name: initialName } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'name',
    rules: { validate: (name) => placeNameSchema.safeParse(name).success },
  });
  const submitForm = (): void =>
    void form.handleSubmit(({ name }) => onSubmit(placeNameSchema.parse(name)))();

  return {
    fieldProps: {
      label: t('editor.name'),
      returnKeyType: 'done',
      errorMessage: fieldState.error && t('editor.invalidName', { max: MAX_PLACE_NAME_LENGTH }),
      value: field.value,
      onChangeText: field.onChange,
      onSubmitEditing: submitForm,
    },
    hasChanges: fieldState.isDirty,
    submitForm,
  };
}
