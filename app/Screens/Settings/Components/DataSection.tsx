import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@Components/ConfirmSheet';
import { ListRow } from '@Components/ListRow';
import { ListSection } from '@Components/ListSection';
import type { RowLabelProps } from '@Components/RowLabel';
import { useLocalData } from '@Hooks/useLocalData';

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
