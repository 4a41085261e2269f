import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { SourceFooter } from '@Components/States/SourceFooter';
import type { ImageryLayer } from '@Types/imagery';

import { DetailedLegend } from './Legend';
import { MapHintsCard } from './MapHintsCard';

interface LegendSheetProps extends SheetVisibility {
  layer: ImageryLayer | undefined;
}

export function LegendSheet({ layer, ...visibility }: LegendSheetProps): ReactNode {
  const { t } = useTranslation('radar');
  return (
    <Sheet title={t('legend.title')} {...visibility}>
      {layer && (
        <Card title={t(`products.${layer.product}.name`)}>
          <AppText color="textSecondary">{t(`products.${layer.product}.description`)}</AppText>
          <DetailedLegend layer={layer} />
        </Card>
      )}
      <MapHintsCard names={['alerts', 'coverage', 'addPlace']} />
      {layer && <SourceFooter source={layer.attribution} />}
    </Sheet>
  );
}
