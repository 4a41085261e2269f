import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StationLookup } from '@Types/aviation';

import { AppText } from '../AppText';
import { Notice } from '../Notice';

/** Explains why the lookup of one station returned no station. */
export function MissingStationNotice({ lookup }: { lookup: StationLookup }): ReactNode {
  const { t } = useTranslation('aviation');
  const reason = lookup.unavailableIds.length > 0 ? 'unavailable' : 'notFound';
  return (
    <Notice icon="help-circle" message={t(`station.${reason}`)}>
      <AppText variant="caption" color="textSecondary">
        {t(`station.${reason}Detail`)}
      </AppText>
    </Notice>
  );
}
