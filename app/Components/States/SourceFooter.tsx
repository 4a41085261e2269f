import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { formatDayAndTime } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import type { UpdateStatusProps } from './UpdateStatus';

interface SourceFooterProps extends PropsWithChildren {
  source: string;
  /** Adds the update time while the data is current. `OutdatedStatus` shows it otherwise. */
  query?: UpdateStatusProps['query'];
}

/** `children` are the attribution links that the source requires. */
export function SourceFooter({ source, query, children }: SourceFooterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const currentData = query?.isOffline || query?.isStale ? undefined : query?.data;
  const time = currentData && formatDayAndTime(currentData.fetchedAt, now, timeFormat);
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" style={styles.source}>
        <Text>{t('states.unofficialSource', { source })}</Text>
        {time !== undefined && (
          <>
            {' · '}
            <Text>{t('states.updatedNoWrap', { time })}</Text>
          </>
        )}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  source: { width: '100%', textAlign: 'center' },
}));
