import { memo, type ReactNode, useState } from 'react';

import type { ObservationField } from '@Types/observations';

import { countValues, FIELDS, type Span } from '../entries';
import { ChartCard } from './ChartCard';
import { QualityCard } from './QualityCard';

/** Charts the first field that has a suspect value, until the user selects one. */
export const SeriesOverview = memo(function SeriesOverview({ span }: { span: Span }): ReactNode {
  const { entries } = span;
  const [selectedField, setSelectedField] = useState<ObservationField>();
  const suspectField = FIELDS.find((option) => countValues(entries, option).suspect > 0);
  const field = selectedField ?? suspectField ?? 'temperature';
  return (
    <>
      <QualityCard entries={entries} selectedField={field} onSelectField={setSelectedField} />
      <ChartCard span={span} field={field} />
    </>
  );
});
