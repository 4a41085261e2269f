import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { SourcedData } from '@Types/api';
import { formatFailure } from '@Utils/requestFailure';
import { formatAge, formatDayAndTime } from '@Utils/timeFormat';

import { AppText, type ContentColor } from '../AppText';
import { Badge } from '../Badge';
import { LastLocationBadge } from './LastLocationBadge';

type SourcedResult = QueryResult<Pick<SourcedData, 'fetchedAt'>>;

export interface UpdateStatusProps {
  query: Pick<SourcedResult, 'data' | 'isOffline' | 'isStale'> & Partial<SourcedResult>;
  color?: ContentColor;
}

/** "Updated hh:mm" in the device's zone, with the age and Offline chip if stale or offline. */
export function UpdateStatus({ query, color = 'textSecondary' }: UpdateStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { data, failure, isOffline, isStale, isFromLastLocation } = query;
  // Without `data`, the failure state of the content already names any other cause.
  const hasFailureBadge = isOffline && (data !== undefined || failure === 'connection');
  const hasAgeBadge = isStale && !isFromLastLocation;

  const label =
    data &&
    t(isStale || isOffline ? 'states.updatedWithAge' : 'states.updated', {
      time: formatDayAndTime(data.fetchedAt, now, timeFormat),
      age: formatAge(data.fetchedAt, now),
    });

  return (
    <WrapRow style={styles.row}>
      {hasFailureBadge && (
        <Badge
          variant="tinted"
          hue="orange"
          icon="cloud-offline-outline"
          label={formatFailure(query, t('states.offline'))}
        />
      )}
      {isFromLastLocation && <LastLocationBadge />}
      {label !== undefined && hasAgeBadge && (
        <Badge variant="tinted" hue="orange" icon="time-outline" label={label} />
      )}
      {label !== undefined && !hasAgeBadge && (
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      )}
    </WrapRow>
  );
}

const useStyles = createStyles(({ text }) => ({
  row: { minHeight: text.caption.lineHeight },
}));
