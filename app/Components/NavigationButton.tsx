import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrawer } from '@Contexts/DrawerContext';
import { useIsTabScreen } from '@Hooks/useBottomInset';
import { useIsDrawerStyle } from '@Hooks/useDestinations';

import { IconButton, type IconButtonVariant } from './IconButton';

/** The first control of every header: Back on a pushed screen, otherwise Menu in drawer style. */
export function NavigationButton({ variant }: { variant?: IconButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDrawer } = useDrawer();
  const isDrawerStyle = useIsDrawerStyle();

  if (useIsTabScreen()) {
    return (
      isDrawerStyle && (
        <IconButton icon="menu" label={t('actions.menu')} variant={variant} onPress={openDrawer} />
      )
    );
  }
  return (
    <IconButton
      icon="chevron-back"
      label={t('actions.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
