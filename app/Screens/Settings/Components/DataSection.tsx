import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import type { RowLabelProps } from '@Components/Lists/RowLabel';
import { ConfirmSheet } from '@Components/Overlays/ConfirmSheet';
import { useLocalData } from '@Hooks/Settings/useLocalData';

import { LocationRow } from './LocationRow';

interface RemovalRowProps extends Pick<RowLabelProps, 'icon' | 'hue'> {
  action: 'clearCache' | 'deleteAll';
  onConfirm: () => void;
}

function RemovalRow({ action, onConfirm, ...iconProps }: RemovalRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        {...iconProps}
        title={t(`${action}.title`)}
        subtitle={t(`${action}.subtitle`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`${action}.question`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.confirm`)}
        onClose={() => setIsConfirming(false)}
        onConfirm={onConfirm}
      />
    </>
  );
}

export function DataSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { clearCache, deleteAllData } = useLocalData();
  return (
    <ListSection title={t('sections.data')}>
      <LocationRow />
      <RemovalRow action="clearCache" icon="refresh" hue="gray" onConfirm={clearCache} />
      <RemovalRow action="deleteAll" icon="trash" hue="red" onConfirm={deleteAllData} />
    </ListSection>
  );
}
