import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsTabScreen } from '@Hooks/useBottomInset';

import { IconButton, type IconButtonVariant } from './IconButton';

/** The first control of every header: a back button, unless the screen is shown as a tab. */
export function NavigationButton({ variant }: { variant?: IconButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsTabScreen()) return null;
  return (
    <IconButton
      icon="chevron-back"
      label={t('actions.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
