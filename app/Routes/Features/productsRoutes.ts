import { useTranslation } from 'react-i18next';

import { ImageCacheLimit } from '@Components/Products/ImageCacheLimit';
import { i18n } from '@Locales/i18n';
import { Products } from '@Screens/Products/Products';
import { ProductTopic } from '@Screens/ProductTopic/ProductTopic';
import { ProductViewer } from '@Screens/ProductViewer/ProductViewer';
import type { ProductSummary } from '@Types/product';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Products: undefined;
      ProductTopic: { topicId: string };
      ProductViewer: { summary: ProductSummary; productId?: string };
    }
  }
}

export const productsRoutes: FeatureRoutes = {
  screens: { Products, ProductTopic, ProductViewer },
  destinations: [
    {
      name: 'Products',
      icon: 'newspaper',
      inactiveIcon: 'newspaper-outline',
      hue: 'teal',
      getTitle: () => i18n.t('products:title'),
      useSubtitle: () => useTranslation('products').t('menuSubtitle'),
    },
  ],
  effects: [ImageCacheLimit],
};
