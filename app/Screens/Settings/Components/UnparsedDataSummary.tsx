import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Notice } from '@Components/Notice';
import { useUnparsedQuizDataCount } from '@Hooks/Learning/useQuizzes';
import { useUnparsedCount } from '@Hooks/useUnparsedCount';
import { aviationStore } from '@Stores/aviationStore';
import { dashboardStore } from '@Stores/dashboardStore';
import { localRadarStore } from '@Stores/localRadarStore';
import { observationsStore } from '@Stores/observationsStore';
import { personalLimitsStore } from '@Stores/personalLimitsStore';
import { pinnedProductsStore } from '@Stores/pinnedProductsStore';
import { placesStore } from '@Stores/placesStore';
import { radarStore } from '@Stores/radarStore';
import { routesStore } from '@Stores/routesStore';
import { settingsStore } from '@Stores/settingsStore';
import { widgetsStore } from '@Stores/widgetsStore';
import { sumNumbers } from '@Utils/numbers';
import { joinDetails } from '@Utils/text';

export function UnparsedDataSummary(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'unparsed' });
  const categories = [
    { name: 'places', count: useUnparsedCount([placesStore]) },
    { name: 'quizzes', count: useUnparsedQuizDataCount() },
    { name: 'stations', count: useUnparsedCount([aviationStore, observationsStore, routesStore]) },
    { name: 'pins', count: useUnparsedCount([pinnedProductsStore]) },
    { name: 'widgets', count: useUnparsedCount([widgetsStore]) },
    {
      name: 'settings',
      count: useUnparsedCount([
        settingsStore,
        dashboardStore,
        radarStore,
        localRadarStore,
        personalLimitsStore,
      ]),
    },
  ] as const;
  const totalCount = sumNumbers(categories.map(({ count }) => count));
  if (totalCount === 0) return null;

  return (
    <Notice icon="archive-outline" message={t('notice', { count: totalCount })}>
      <AppText variant="captionStrong">
        {joinDetails(categories.map(({ name, count }) => count > 0 && t(name, { count })))}
      </AppText>
    </Notice>
  );
}
