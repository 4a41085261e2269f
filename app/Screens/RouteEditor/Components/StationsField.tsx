import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StationPickerSheet } from '@Components/Aviation/StationPickerSheet';
import { IconButton } from '@Components/Controls/IconButton';
import { TextField } from '@Components/Forms/TextField';
import { SPACING } from '@Constants/layout';
import { MAX_SEARCH_LENGTH } from '@Constants/limits';

import type { RouteFormValues } from '../hooks/useRouteForm';
import { parseRouteCodes, validateRouteCodes } from '../routeInput';

export function StationsField({ control }: { control: Control<RouteFormValues> }): ReactNode {
  const { t } = useTranslation('routeWeather');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'stations',
    rules: { validate: (text) => validateRouteCodes(parseRouteCodes(text)) },
  });

  return (
    <>
      <TextField
        label={t('form.stations')}
        placeholder={t('form.stationsPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_SEARCH_LENGTH}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChangeText={field.onChange}
        accessory={
          <IconButton
            variant="plain"
            icon="search"
            color="accentText"
            label={t('form.addStation')}
            onPress={() => setIsPickerOpen(true)}
            style={{ marginRight: -SPACING.sm }}
          />
        }
      />
      <StationPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(stationId) => field.onChange(`${field.value.trim()} ${stationId}`.trim())}
      />
    </>
  );
}
