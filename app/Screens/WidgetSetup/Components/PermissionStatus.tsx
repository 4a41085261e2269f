import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@Components/Controls/TextLink';
import { ListRow } from '@Components/Lists/ListRow';
import { Notice } from '@Components/Notice';
import { useServices } from '@Contexts/ServicesContext';

export function PermissionStatus({ isAllowed }: { isAllowed: boolean }): ReactNode {
  const { t } = useTranslation(['widgets', 'common']);
  const { system, widget } = useServices();
  if (isAllowed) {
    return (
      <ListRow
        icon="checkmark-circle"
        hue="green"
        title={t(`permission.title.${widget.platform}`)}
        subtitle={t(`permission.allowed.${widget.platform}`)}
        onPress={system.openAppSettings}
      />
    );
  }
  return (
    <Notice isActionResult icon="navigate" message={t(`permission.denied.${widget.platform}`)}>
      <TextLink label={t('common:actions.openSettings')} onPress={system.openAppSettings} />
    </Notice>
  );
}
