import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

/** Replaces rows when every row of a cached forecast is in the past. */
export function ExpiredForecastNotice(): ReactNode {
  const { t } = useTranslation('forecast');
  return <Notice icon="time-outline" message={t('expired')} />;
}
