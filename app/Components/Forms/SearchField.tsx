import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@Components/Controls/IconButton';
import { SPACING } from '@Constants/layout';

import { TextField } from './TextField';

type SearchFieldProps = ComponentProps<typeof TextField> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      icon="search"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('actions.clear')}
            onPress={() => props.onChangeText('')}
            style={{ marginRight: -SPACING.sm }}
          />
        )
      }
      {...props}
    />
  );
}
