import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import { IconButton } from '@Components/Controls/IconButton';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useStore, useStoreState } from '@Contexts/useStore';
import { aviationStore } from '@Stores/aviationStore';

export function AviationToolbar({ hasStations }: { hasStations: boolean }): ReactNode {
  const { t } = useTranslation('aviation');
  const navigation = useNavigation();
  const store = useStore(aviationStore);
  const isCompact = useStoreState(aviationStore, (state) => state.isCompact);

  return (
    <WrapRow>
      <Chip
        icon="map-outline"
        label={t('tools.map')}
        onPress={() => navigation.navigate('StationMap')}
      />
      <Chip
        icon="clipboard-outline"
        label={t('tools.decode')}
        onPress={() => navigation.navigate('ReportInput')}
      />
      {hasStations && (
        <IconButton
          variant={isCompact ? 'accent' : 'plain'}
          icon="list"
          label={t(isCompact ? 'tools.showFull' : 'tools.showCompact')}
          onPress={() => store.setState({ isCompact: !isCompact })}
        />
      )}
    </WrapRow>
  );
}
