import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { Divider } from '@Components/Layout/Divider';
import { Metric, MetricRow } from '@Components/Metric';
import { useNow } from '@Contexts/NowContext';
import type { Alert } from '@Types/alert';
import { hasEndTime } from '@Utils/Alerts/alertSelection';
import { formatDayAndTime, type TimeFormat } from '@Utils/timeFormat';

import { LabeledText } from './AlertTextCard';

const TIME_FIELDS = ['effective', 'onset', 'expires'] as const;

interface AlertFactsCardProps {
  alert: Alert;
  timeFormat: TimeFormat;
  /** The place whose time zone `timeFormat` uses. Undefined for the device's zone. */
  placeName: string | undefined;
}

export function AlertFactsCard({ alert, timeFormat, placeName }: AlertFactsCardProps): ReactNode {
  const { t } = useTranslation('alerts', { keyPrefix: 'detail' });
  const now = useNow();
  const formatField = (field: (typeof TIME_FIELDS)[number]): string =>
    formatDayAndTime(alert[field], now, timeFormat);
  const isShown = {
    effective: true,
    onset: formatField('onset') !== formatField('effective'),
    expires: hasEndTime(alert),
  };
  return (
    <Card>
      <MetricRow>
        {TIME_FIELDS.filter((field) => isShown[field]).map((field) => (
          <Metric key={field} label={t(field)} value={formatField(field)} />
        ))}
      </MetricRow>
      {placeName !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {t('timeZone', { place: placeName })}
        </AppText>
      )}
      {alert.areaDescription !== null && <Divider />}
      {alert.areaDescription !== null && (
        <LabeledText label={t('areas')} text={alert.areaDescription} />
      )}
    </Card>
  );
}
