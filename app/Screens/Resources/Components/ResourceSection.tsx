import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export function ResourceSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation('resources');
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <Badge variant="outlined" hue="gray" label={t('providerContent')} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
