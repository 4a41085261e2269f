import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonVariant } from '@Components/Controls/IconButton';
import { useDrawer } from '@Contexts/DrawerContext';
import { useIsDrawerStyle } from '@Hooks/Navigation/useDestinations';
import { useIsTabScreen } from '@Hooks/useBottomInset';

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
