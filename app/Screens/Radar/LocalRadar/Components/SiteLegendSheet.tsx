import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { TextLink } from '@Components/Controls/TextLink';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { Swatch } from '@Components/Radar/Swatch';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { SPACING } from '@Constants/layout';
import { GUIDE_SECTION_IDS, NEXRAD_SOURCE } from '@Constants/localRadar';
import { createStyles } from '@Contexts/ThemeContext';

import type { SiteChoice } from '../hooks/useSiteLayer';
import { SiteLegend } from './SiteLegend';

const HINTS = [
  { name: 'cells', icon: 'sync' },
  { name: 'tracks', icon: 'analytics-outline' },
  { name: 'coverage', icon: 'eye-off-outline' },
] as const;

export function SiteLegendSheet({
  choice,
  ...visibility
}: SheetVisibility & { choice: SiteChoice }): ReactNode {
  const { t } = useTranslation(['localRadar', 'radar']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { layer, imagery } = choice;

  function openGuide(sectionId: string): void {
    visibility.onClose();
    navigation.navigate('GuidePage', { pageId: 'localRadar', sectionId });
  }

  return (
    <Sheet title={t('radar:legend.title')} {...visibility}>
      {layer && (
        <Card title={t(`products.${layer.product.id}.name`)}>
          <AppText color="textSecondary">{t(`products.${layer.product.id}.description`)}</AppText>
          <SiteLegend layer={layer} />
          {layer.product.rangeFoldedColor !== null && (
            <View style={styles.rangeFolding}>
              <Swatch color={layer.product.rangeFoldedColor} />
              <AppText variant="caption" color="textSecondary">
                {t('legend.rangeFolded')}
              </AppText>
            </View>
          )}
          {imagery.framesQuery.data && <UpdateStatus query={imagery.framesQuery} />}
          <TextLink
            label={t('legend.guide')}
            onPress={() => openGuide(GUIDE_SECTION_IDS[layer.product.id])}
          />
        </Card>
      )}
      <Card title={t('radar:legend.hintsTitle')}>
        {HINTS.map(({ name, icon }) => (
          <View key={name} style={styles.hint}>
            <Icon name={icon} color="textSecondary" />
            <AppText color="textSecondary">{t(`legend.${name}`)}</AppText>
          </View>
        ))}
      </Card>
      <SourceFooter source={NEXRAD_SOURCE} />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  hint: { flexDirection: 'row', gap: SPACING.md },
  rangeFolding: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
