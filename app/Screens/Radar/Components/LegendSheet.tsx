import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Sheet, type SheetVisibility } from '@Components/Sheet';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import type { Imagery } from '@Hooks/useImagery';

import { DetailedLegend } from './Legend';

const HINTS = ['coverage', 'alerts', 'addPlace'] as const;

interface LegendSheetProps extends SheetVisibility {
  imagery: Imagery;
  timeZone: string | undefined;
}

export function LegendSheet({ imagery, timeZone, ...visibility }: LegendSheetProps): ReactNode {
  const { t } = useTranslation('radar');
  const { layer, framesQuery } = imagery;
  return (
    <Sheet title={t('legend.title')} {...visibility}>
      {layer && (
        <Card title={t(`products.${layer.product}.name`)}>
          <AppText color="textSecondary">{t(`products.${layer.product}.description`)}</AppText>
          <DetailedLegend layer={layer} />
          {framesQuery.data && <UpdateStatus query={framesQuery} timeZone={timeZone} />}
        </Card>
      )}
      <Card title={t('legend.hintsTitle')}>
        {HINTS.map((hint) => (
          <AppText key={hint} color="textSecondary">
            {t(`legend.hints.${hint}`)}
          </AppText>
        ))}
      </Card>
      {layer && <SourceFooter source={layer.attribution} />}
    </Sheet>
  );
}
