import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';
import { UpdateStatus, type UpdateStatusProps } from './UpdateStatus';

interface SourceFooterProps extends PropsWithChildren {
  source: string;
  /** Adds the update time while the data is current. `OutdatedStatus` shows it otherwise. */
  query?: UpdateStatusProps['query'];
}

/** `children` are the attribution links that the source requires. */
export function SourceFooter({ source, query, children }: SourceFooterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <WrapRow style={styles.sourceRow}>
        <AppText variant="caption" color="textSecondary" style={styles.source}>
          {t('states.unofficialSource', { source })}
        </AppText>
        {query?.data && !query.isOffline && !query.isStale && <UpdateStatus query={query} />}
      </WrapRow>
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
  sourceRow: { width: '100%', justifyContent: 'center' },
  source: { textAlign: 'center' },
}));
