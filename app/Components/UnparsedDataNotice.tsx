import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnparsedCount } from '@Hooks/useUnparsedCount';
import type { StoreDefinition } from '@Stores/Core/storeDefinition';

import { Notice } from './Notice';

/** Explains why `count` stored records are missing. Renders nothing for 0. */
export function UnparsedDataNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('settings');
  return count > 0 && <Notice icon="archive-outline" message={t('unparsed.notice', { count })} />;
}

export function UnparsedStoreNotice({ store }: { store: StoreDefinition<object> }): ReactNode {
  return <UnparsedDataNotice count={useUnparsedCount([store])} />;
}
