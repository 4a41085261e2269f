import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollingChipGroup } from '@Components/Controls/ScrollingChipGroup';
import type { ChartViewName } from '@Types/forecast';

const VIEW_NAMES: ChartViewName[] = [
  'temperature',
  'precipitation',
  'wind',
  'humidity',
  'uv',
  'airQuality',
  'cloud',
];
/** Keeps a part of the previous chip visible. */
const LEADING_WIDTH = 80;

interface ChartViewChipsProps {
  value: ChartViewName;
  hasSnow: boolean;
  onChange: (viewName: ChartViewName) => void;
}

/** One row, which scrolls to the selected chip because a Dashboard tile can select any view. */
export function ChartViewChips({ value, hasSnow, onChange }: ChartViewChipsProps): ReactNode {
  const { t } = useTranslation('forecast');
  return (
    <ScrollingChipGroup
      label={t('chart.viewLabel')}
      options={VIEW_NAMES}
      value={value}
      getOptionLabel={(name) =>
        t(`chart.views.${name === 'precipitation' && hasSnow ? 'snow' : name}`)
      }
      onChange={onChange}
      leadingWidth={LEADING_WIDTH}
    />
  );
}
