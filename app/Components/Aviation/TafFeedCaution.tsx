import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import type { StationLookup } from '@Types/aviation';
import { formatAge } from '@Utils/timeFormat';

import { CautionText } from './CautionText';

/** The server polls TAFs separately, so they can be older than the response. */
const MAX_FEED_AGE_MS = 30 * MINUTE_MS;

/** Renders nothing while the TAF feed of `lookup` is current. */
export function TafFeedCaution({ lookup }: { lookup: StationLookup }): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const { tafFetchedAt } = lookup;
  if (tafFetchedAt === null) return <CautionText message={t('taf.unavailable')} />;
  if (now - Date.parse(tafFetchedAt) <= MAX_FEED_AGE_MS) return null;
  return <CautionText message={t('taf.outdated', { age: formatAge(tafFetchedAt, now) })} />;
}
