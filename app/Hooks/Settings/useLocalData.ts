import { useTranslation } from 'react-i18next';

import { useServices } from '@Contexts/ServicesContext';
import { useRestartSession, useSession } from '@Contexts/SessionContext';
import { clearStorage } from '@Stores/Core/store';
import { showToast } from '@Utils/toast';

interface LocalDataActions {
  clearCache: () => Promise<void>;
  deleteAllData: () => Promise<void>;
}

export function useLocalData(): LocalDataActions {
  const { t } = useTranslation(['settings', 'common']);
  const { appData, storage, widget } = useServices();
  const { closeSession, queryClient } = useSession();
  const restartSession = useRestartSession();

  async function clearCache(): Promise<void> {
    queryClient.removeQueries();
    storage.cache.clearItems();
    try {
      await appData.clearImageCache();
      showToast(t('clearCache.done'));
    } catch {
      showToast(t('clearCache.failed'), { label: t('common:actions.retry'), onPress: clearCache });
    }
  }

  async function deleteFiles(): Promise<void> {
    try {
      await Promise.all([
        widget.clearData(),
        // Last, because the image cache recreates its directory when it is cleared.
        appData.deleteTemporaryFiles().then(appData.clearImageCache),
      ]);
    } catch {
      showToast(t('deleteAll.failed'), { label: t('common:actions.retry'), onPress: deleteFiles });
    }
  }

  async function deleteAllData(): Promise<void> {
    closeSession();
    clearStorage(storage);
    restartSession();
    await deleteFiles();
  }

  return { clearCache, deleteAllData };
}
