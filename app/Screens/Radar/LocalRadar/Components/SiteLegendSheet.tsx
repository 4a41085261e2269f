import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { TextLink } from '@Components/Controls/TextLink';
import { Card } from '@Components/Layout/Card';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { MapHintsCard } from '@Components/Radar/MapHintsCard';
import { Swatch } from '@Components/Radar/Swatch';
import { SourceFooter } from '@Components/States/SourceFooter';
import { SPACING } from '@Constants/layout';
import { GUIDE_SECTION_IDS, NEXRAD_SOURCE } from '@Constants/localRadar';
import { createStyles } from '@Contexts/ThemeContext';
import type { SiteLayer } from '@Types/localRadar';

import { SiteLegend } from './SiteLegend';

interface SiteLegendSheetProps extends SheetVisibility {
  layer: SiteLayer | undefined;
}

export function SiteLegendSheet({ layer, ...visibility }: SiteLegendSheetProps): ReactNode {
  const { t } = useTranslation(['localRadar', 'radar']);
  const styles = useStyles();
  const navigation = useNavigation();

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
          <TextLink
            label={t('legend.guide')}
            onPress={() => openGuide(GUIDE_SECTION_IDS[layer.product.id])}
          />
        </Card>
      )}
      <MapHintsCard names={['cells', 'tracks', 'alerts', 'coverage']} />
      <SourceFooter source={NEXRAD_SOURCE} />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  rangeFolding: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
