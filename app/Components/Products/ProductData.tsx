import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import type { Product } from '@Types/product';

import { AppText } from '../AppText';
import { KpChart } from './KpChart';
import { isProductOutdated } from './productAge';
import { SpaceWeatherScales } from './SpaceWeatherScales';
import { StormList } from './StormList';

/** Draws a product that is neither text nor an image, as the content of a card. */
export function ProductData({ query }: { query: QueryResult<Product> }): ReactNode {
  const { t } = useTranslation('products');
  const isOutdated = isProductOutdated(query, useNow());
  const { scales, kpIndex, storms } = query.data ?? {};
  if (scales) return <SpaceWeatherScales scales={scales} isOutdated={isOutdated} />;
  if (kpIndex) return <KpChart readings={kpIndex} isOutdated={isOutdated} />;
  if (storms) return <StormList storms={storms} isOutdated={isOutdated} />;
  return <AppText color="textSecondary">{t('states.unsupported')}</AppText>;
}
