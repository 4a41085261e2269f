import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductCatalogQuery } from '@Api/Products/productQueries';
import { IconButton } from '@Components/Controls/IconButton';
import { useServices } from '@Contexts/ServicesContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { pinnedProductsStore } from '@Stores/pinnedProductsStore';
import { showToast } from '@Utils/toast';

import type { ViewerProps } from '../viewerProps';

export function PinButton({ summary, productId }: ViewerProps): ReactNode {
  const { t } = useTranslation('products');
  const { system } = useServices();
  const store = useStore(pinnedProductsStore);
  const isPinned = useStoreState(pinnedProductsStore, (state) =>
    state.productIds.includes(productId),
  );
  const topics = useProductCatalogQuery().data?.topics;
  // A storm's advisory is not in the catalog, because a later storm reuses its ID.
  if (!topics?.some(({ products }) => products.some(({ id }) => id === summary.id))) return null;

  function togglePin(): void {
    const { productIds } = store.getState();
    const isSaved = store.setState({
      productIds: isPinned
        ? productIds.filter((pinnedId) => pinnedId !== productId)
        : [...productIds, productId],
    });
    // `setState` has shown the failure, and keeps the change in memory until it is reverted.
    if (!isSaved) {
      store.setState({ productIds });
      return;
    }
    system.playSelectionHaptic();
    showToast(t(isPinned ? 'pins.removed' : 'pins.added'));
  }

  return (
    <IconButton
      icon={isPinned ? 'bookmark' : 'bookmark-outline'}
      color={isPinned ? 'accentText' : 'textPrimary'}
      label={t(isPinned ? 'pins.unpin' : 'pins.pin')}
      onPress={togglePin}
    />
  );
}
