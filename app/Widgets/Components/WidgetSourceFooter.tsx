import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAlertsQuery } from '@Api/Alerts/alertsQuery';
import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import type { Place } from '@Types/place';
import { joinDetails } from '@Utils/text';

/** The attribution of the previews. They show their own update time, but no Offline chip. */
export function WidgetSourceFooter({ place }: { place: Place }): ReactNode {
  const query = useForecastQuery(place);
  const alerts = useAlertsQuery(place).data;
  const alertsSource = alerts?.isInCoverageArea && alerts.source;
  return (
    <>
      {query.isOffline && (
        <View style={{ alignItems: 'center' }}>
          <UpdateStatus query={query} />
        </View>
      )}
      {query.data && <ForecastFooter source={joinDetails([query.data.source, alertsSource])} />}
    </>
  );
}
