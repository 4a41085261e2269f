import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';

/** `children` are the attribution links that the source requires. */
export function SourceFooter({
  source,
  children,
}: PropsWithChildren<{ source: string }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" style={styles.source}>
        {t('states.unofficialSource', { source })}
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
