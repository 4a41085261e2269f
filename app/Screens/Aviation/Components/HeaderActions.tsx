import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@Components/Controls/IconButton';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { aviationStore } from '@Stores/aviationStore';

export function HeaderActions({ hasStations }: { hasStations: boolean }): ReactNode {
  const { t } = useTranslation('aviation');
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const store = useStore(aviationStore);
  const isCompact = useStoreState(aviationStore, (state) => state.isCompact);
  return (
    <>
      {hasStations && (
        <IconButton
          variant={isCompact ? 'accent' : 'surface'}
          icon="list"
          label={t(isCompact ? 'tools.showFull' : 'tools.showCompact')}
          onPress={() => store.setState({ isCompact: !isCompact })}
        />
      )}
      <IconButton
        icon="speedometer-outline"
        label={t('limits.title')}
        onPress={() => navigation.navigate('PersonalLimits')}
      />
      {/* A third button would wrap a narrow header, so `AviationToolbar` has this one there. */}
      {!isNarrowLayout && (
        <IconButton
          icon="calculator-outline"
          label={t('tools.calculators')}
          onPress={() => navigation.navigate('Calculators')}
        />
      )}
    </>
  );
}
