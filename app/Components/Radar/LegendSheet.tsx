import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { Imagery } from '@Hooks/Radar/useImagery';

import { DetailedLegend } from './Legend';

const HINTS = [
  { name: 'coverage', icon: 'eye-off-outline' },
  { name: 'alerts', icon: 'warning-outline' },
  { name: 'addPlace', icon: 'location-outline' },
] as const;

interface LegendSheetProps extends SheetVisibility {
  imagery: Imagery;
}

export function LegendSheet({ imagery, ...visibility }: LegendSheetProps): ReactNode {
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const { layer, framesQuery } = imagery;
  return (
    <Sheet title={t('legend.title')} {...visibility}>
      {layer && (
        <Card title={t(`products.${layer.product}.name`)}>
          <AppText color="textSecondary">{t(`products.${layer.product}.description`)}</AppText>
          <DetailedLegend layer={layer} />
          {framesQuery.data && <UpdateStatus query={framesQuery} />}
        </Card>
      )}
      <Card title={t('legend.hintsTitle')}>
        {HINTS.map(({ name, icon }) => (
          <View key={name} style={styles.hint}>
            <Icon name={icon} color="textSecondary" />
            <AppText color="textSecondary">{t(`legend.hints.${name}`)}</AppText>
          </View>
        ))}
      </Card>
      {layer && <SourceFooter source={layer.attribution} />}
    </Sheet>
  );
}

const useStyles = createStyles(() => ({ hint: { flexDirection: 'row', gap: SPACING.md } }));
