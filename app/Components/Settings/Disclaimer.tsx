import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconSquare } from '@Components/IconSquare';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';

const STATEMENTS = [
  { name: 'unofficial', icon: 'information-circle-outline' },
  { name: 'accuracy', icon: 'time-outline' },
  { name: 'notifications', icon: 'notifications-off-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function Disclaimer(): ReactNode {
  const { t } = useTranslation('firstRun');
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return STATEMENTS.map(({ name, icon }) => (
    <View key={name} accessible style={styles.statement}>
      {!isNarrowLayout && <IconSquare icon={icon} />}
      <View style={styles.text}>
        <AppText variant="label">{t(`disclaimer.${name}.title`)}</AppText>
        <AppText color="textSecondary">{t(`disclaimer.${name}.body`)}</AppText>
      </View>
    </View>
  ));
}

const useStyles = createStyles(() => ({
  statement: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
}));
