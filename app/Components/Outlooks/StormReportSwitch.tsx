import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@Components/Lists/SwitchRow';
import { useStore, useStoreState } from '@Contexts/useStore';
import { radarStore } from '@Stores/radarStore';

export function StormReportSwitch(): ReactNode {
  const { t } = useTranslation('outlooks', { keyPrefix: 'reports' });
  const store = useStore(radarStore);
  const isVisible = useStoreState(radarStore, (state) => state.areReportsVisible);
  return (
    <SwitchRow
      icon="flag"
      hue="red"
      title={t('title')}
      subtitle={t('subtitle')}
      value={isVisible}
      onChange={(areReportsVisible) => store.setState({ areReportsVisible })}
    />
  );
}
