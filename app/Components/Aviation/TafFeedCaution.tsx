import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import type { StationLookup } from '@Types/aviation';
import { formatAge } from '@Utils/timeFormat';

import { CautionText } from './CautionText';

/** The server polls TAFs separately, so they can fall behind METARs in the same response. */
const MAX_TAF_LAG_MS = 20 * MINUTE_MS;

/** Renders nothing while the server's TAF feed is current. */
export function TafFeedCaution({ lookup }: { lookup: StationLookup }): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const { fetchedAt, tafFetchedAt } = lookup;
  if (tafFetchedAt === null) return <CautionText message={t('taf.unavailable')} />;
  if (Date.parse(fetchedAt) - Date.parse(tafFetchedAt) <= MAX_TAF_LAG_MS) return null;
  return <CautionText message={t('taf.outdated', { age: formatAge(tafFetchedAt, now) })} />;
}
