import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@Components/Lists/SwitchRow';
import { useStore, useStoreState } from '@Contexts/useStore';
import { radarStore } from '@Stores/radarStore';

const OVERLAYS = {
  alerts: { field: 'areAlertsVisible', icon: 'warning', hue: 'orange' },
  reports: { field: 'areReportsVisible', icon: 'flag', hue: 'red' },
} as const;

export function OverlaySwitch({ name }: { name: keyof typeof OVERLAYS }): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'picker' });
  const { field, ...symbol } = OVERLAYS[name];
  const store = useStore(radarStore);
  const isVisible = useStoreState(radarStore, (state) => state[field]);
  return (
    <SwitchRow
      {...symbol}
      title={t(name)}
      subtitle={t(`${name}Detail`)}
      value={isVisible}
      onChange={(value) => store.setState({ [field]: value })}
    />
  );
}
