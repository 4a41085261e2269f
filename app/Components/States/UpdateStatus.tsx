import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { SourcedData } from '@Types/api';
import { formatAge, formatDayAndTime } from '@Utils/timeFormat';

import { AppText, type ContentColor } from '../AppText';
import { Badge } from '../Badge';

interface UpdateStatusProps {
  query: Pick<QueryResult<Pick<SourcedData, 'fetchedAt'>>, 'data' | 'isOffline' | 'isStale'>;
  color?: ContentColor;
}

/** "Updated hh:mm" in the device's zone, with the age and Offline chip if stale or offline. */
export function UpdateStatus({
  query: { data, isOffline, isStale },
  color = 'textSecondary',
}: UpdateStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const timeFormat = useTimeFormat();

  const label =
    data &&
    t(isStale || isOffline ? 'states.updatedWithAge' : 'states.updated', {
      time: formatDayAndTime(data.fetchedAt, now, timeFormat),
      age: formatAge(data.fetchedAt, now),
    });

  return (
    <WrapRow style={styles.row}>
      {isOffline && (
        <Badge
          variant="tinted"
          hue="orange"
          icon="cloud-offline-outline"
          label={t('states.offline')}
        />
      )}
      {label !== undefined && isStale && (
        <Badge variant="tinted" hue="orange" icon="time-outline" label={label} />
      )}
      {label !== undefined && !isStale && (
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
