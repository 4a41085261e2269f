import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@Components/Notice';
import type { ObservationField } from '@Types/observations';
import { formatZuluDayAndTime } from '@Utils/Aviation/aviationFormat';
import { isObservationStale } from '@Utils/Aviation/flightCategory';

import { countValues, FIELDS, type Span } from '../entries';
import { ChartCard } from './ChartCard';
import { QualityCard } from './QualityCard';

/** Charts the first field that has a suspect value, until the user selects one. */
export const SeriesOverview = memo(function SeriesOverview({ span }: { span: Span }): ReactNode {
  const { t } = useTranslation('observations');
  const { entries } = span;
  const lastReportTime = entries.findLast(({ raw }) => raw !== null)?.time;
  const [selectedField, setSelectedField] = useState<ObservationField>();
  const suspectField = FIELDS.find((option) => countValues(entries, option).suspect > 0);
  const field = selectedField ?? suspectField ?? 'temperature';
  return (
    <>
      {lastReportTime !== undefined && isObservationStale(lastReportTime, Date.parse(span.to)) && (
        <Notice
          icon="time"
          message={t('station.stale', { time: formatZuluDayAndTime(lastReportTime) })}
        />
      )}
      <QualityCard entries={entries} selectedField={field} onSelectField={setSelectedField} />
      <ChartCard span={span} field={field} />
    </>
  );
});
