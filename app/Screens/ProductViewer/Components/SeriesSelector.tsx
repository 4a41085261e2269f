import type { ReactNode } from 'react';

import { SegmentedControl } from '@Components/Controls/SegmentedControl';

import type { ViewerProps } from '../viewerProps';

export function SeriesSelector({
  summary: { title, series },
  productId,
  onSelectProduct,
}: ViewerProps): ReactNode {
  if (series.length === 0) return null;
  return (
    <SegmentedControl
      label={title}
      options={series.map(({ id }) => id)}
      value={productId}
      getOptionLabel={(optionId) => series.find(({ id }) => id === optionId)?.label ?? optionId}
      onChange={onSelectProduct}
    />
  );
}
