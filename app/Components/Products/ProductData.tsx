import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '@Types/product';

import { AppText } from '../AppText';
import { KpChart } from './KpChart';
import { SpaceWeatherScales } from './SpaceWeatherScales';
import { StormList } from './StormList';

/** Draws a product that is neither text nor an image, as the content of a card. */
export function ProductData({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('products');
  if (product.scales) return <SpaceWeatherScales scales={product.scales} />;
  if (product.kpIndex) return <KpChart readings={product.kpIndex} />;
  if (product.storms) return <StormList storms={product.storms} checkedAt={product.fetchedAt} />;
  return <AppText color="textSecondary">{t('states.unsupported')}</AppText>;
}
