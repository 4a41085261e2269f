import type { ReactNode } from 'react';

import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { useCurrentLocationUpdates } from '@Hooks/Places/useCurrentLocationUpdates';
import { Products } from '@Screens/Products/Products';
import { ProductTopic } from '@Screens/ProductTopic/ProductTopic';
import { ProductViewer } from '@Screens/ProductViewer/ProductViewer';
import type { ScreenProps } from '@Types/navigation';

import { renderScreen } from './renderScreen';

function ProductsWithLocationUpdates(props: ScreenProps<'Products'>): ReactNode {
  useCurrentLocationUpdates();
  return <Products {...props} />;
}

export function renderProducts(services: FakeServices): Promise<FakeServices> {
  return renderScreen(
    { Products: ProductsWithLocationUpdates, ProductTopic, ProductViewer },
    { services },
  );
}
