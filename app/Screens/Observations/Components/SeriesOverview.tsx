import { memo, type ReactNode, useState } from 'react';

import type { ObservationField, ObservationSeries } from '@Types/observations';

import { type Entry, FIELDS } from '../entries';
import { ChartCard } from './ChartCard';
import { QualityCard } from './QualityCard';

interface SeriesOverviewProps {
  series: ObservationSeries;
  entries: Entry[];
}

/** Charts the first field that has a suspect value, until the user selects one. */
export const SeriesOverview = memo(function SeriesOverview({
  series,
  entries,
}: SeriesOverviewProps): ReactNode {
  const [selectedField, setSelectedField] = useState<ObservationField>();
  const summaries = series.summary.filter((summary) => FIELDS.includes(summary.field));
  const suspectField = summaries.find(({ suspectCount }) => suspectCount > 0)?.field;
  const field = selectedField ?? suspectField ?? 'temperature';
  return (
    <>
      <QualityCard summaries={summaries} selectedField={field} onSelectField={setSelectedField} />
      <ChartCard series={series} entries={entries} field={field} />
    </>
  );
});
