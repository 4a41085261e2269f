import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertsQuery } from '@Api/Alerts/alertsQuery';
import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { AppText } from '@Components/AppText';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { Place } from '@Types/place';
import type { TravelData, WidgetKind, WidgetSize } from '@Types/widget';

import { readTravelState } from '../travelState';
import { getTravelContent } from '../widgetContent';
import type { WidgetServices } from '../widgetServices';
import { summarizeAlerts } from '../widgetWarnings';
import { WidgetCanvas } from './WidgetCanvas';

interface CanvasProps {
  kind: WidgetKind;
  size: WidgetSize;
}

export interface TravelPreviewProps {
  isLocationAllowed: boolean;
  /** Shows the weather of a saved place in a travel widget that has no data yet. */
  showsExample?: boolean;
}

function readTravelData({ storage, widget }: WidgetServices): TravelData {
  if (widget.platform === 'android') return readTravelState(storage);
  const { forecast, alerts, isOutdated } = widget.readTravelResponses();
  return { ...summarizeAlerts(alerts), forecast, isOutdated };
}

function ExampleCanvas({ kind, size, place }: CanvasProps & { place: Place }): ReactNode {
  const { t } = useTranslation('widgets');
  const { platform } = useServices().widget;
  const forecast = useForecastQuery(place).data ?? null;
  const alerts = summarizeAlerts(useAlertsQuery(place).data);
  const content = getTravelContent(kind, { ...alerts, forecast, isOutdated: false }, true);
  return (
    <>
      <WidgetCanvas size={size} content={content} />
      {forecast && (
        <AppText variant="caption" style={{ textAlign: 'center' }}>
          {t(`setup.example.${platform}`, { name: place.name })}
        </AppText>
      )}
    </>
  );
}

/** Shows what the latest widget refresh stored. It never reads the position itself. */
export function TravelCanvas({
  kind,
  size,
  isLocationAllowed,
  showsExample,
}: CanvasProps & TravelPreviewProps): ReactNode {
  const services = useServices();
  const selectedPlace = useSelectedPlace();
  // A refresh does not notify the app, so its result is read again on each clock update.
  useNow();
  const travel = readTravelData(services);

  if (showsExample && isLocationAllowed && selectedPlace && !travel.forecast) {
    return <ExampleCanvas kind={kind} size={size} place={selectedPlace} />;
  }
  const content = getTravelContent(kind, travel, isLocationAllowed);
  return <WidgetCanvas size={size} content={content} />;
}
