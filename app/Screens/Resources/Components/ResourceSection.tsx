import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@Components/Badge';
import { Heading } from '@Components/Heading';
import { WrapRow } from '@Components/WrapRow';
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
      <WrapRow variant="justified" style={styles.header}>
        <Heading>{title}</Heading>
        <Badge variant="outlined" hue="gray" label={t('providerContent')} />
      </WrapRow>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
  header: { paddingBottom: SPACING.xs },
}));
