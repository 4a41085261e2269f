import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { RADIUS, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';

export function InstructionsCard(): ReactNode {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  const { platform } = useServices().widget;
  return (
    <Card title={t(`instructions.${platform}.title`)}>
      {t(`instructions.${platform}.steps`, { returnObjects: true }).map((step, index) => (
        <View accessible key={step} style={styles.step}>
          <View style={styles.number}>
            <AppText variant="captionStrong" color="accentText">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t(`instructions.${platform}.note`)}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ colors, text }) => ({
  step: { flexDirection: 'row', gap: SPACING.md },
  number: {
    width: text.body.lineHeight + SPACING.xs,
    height: text.body.lineHeight + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, paddingTop: SPACING.xs / 2 },
}));
