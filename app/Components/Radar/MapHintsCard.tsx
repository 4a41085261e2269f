import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

const HINT_ICONS = {
  alerts: 'warning-outline',
  coverage: 'eye-off-outline',
  addPlace: 'location-outline',
  cells: 'sync',
  tracks: 'analytics-outline',
} as const;

export function MapHintsCard({ names }: { names: (keyof typeof HINT_ICONS)[] }): ReactNode {
  const { t } = useTranslation('radar', { keyPrefix: 'legend' });
  const styles = useStyles();
  return (
    <Card title={t('hintsTitle')}>
      {names.map((name) => (
        <View key={name} style={styles.hint}>
          <Icon name={HINT_ICONS[name]} color="textSecondary" />
          <AppText color="textSecondary">{t(`hints.${name}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(() => ({ hint: { flexDirection: 'row', gap: SPACING.md } }));
