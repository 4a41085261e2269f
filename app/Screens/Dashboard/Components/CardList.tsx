import { type ComponentType, memo, type ReactNode } from 'react';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { GridCell } from '@Components/Layout/GridCell';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useStoreState } from '@Contexts/useStore';
import { type CardType, dashboardStore, listVisibleCardTypes } from '@Stores/dashboardStore';

import type { DashboardCardProps, PlacePageProps } from '../cardProps';
import { AlertsCard } from './AlertsCard';
import { AviationCard } from './AviationCard';
import { CurrentCard } from './CurrentCard';
import { DailyCard } from './DailyCard';
import { EditPrompt } from './EditPrompt';
import { HourlyCard } from './HourlyCard';
import { RadarCard } from './RadarCard';

const CARDS: Record<CardType, ComponentType<DashboardCardProps>> = {
  current: memo(CurrentCard),
  hourly: memo(HourlyCard),
  daily: memo(DailyCard),
  aviation: memo(AviationCard),
  radar: memo(RadarCard),
  alerts: memo(AlertsCard),
};

const FORECAST_CARD_TYPES: CardType[] = ['current', 'hourly', 'daily'];
const COLUMN_CARD_TYPES: CardType[] = ['daily', 'radar'];
/** Enough to fill the screen during a swipe. */
const NEIGHBOR_CARD_COUNT = 4;

/** The forecast cards share one request, so only the first of them reports its failure. */
function omitRepeatedFailures(cardTypes: CardType[]): CardType[] {
  const repeatedTypes = cardTypes.filter((type) => FORECAST_CARD_TYPES.includes(type)).slice(1);
  return cardTypes.filter((type) => !repeatedTypes.includes(type));
}

export function CardList({ place, isSelected }: PlacePageProps): ReactNode {
  const query = useForecastQuery(place);
  const visibleTypes = listVisibleCardTypes(useStoreState(dashboardStore, (state) => state.cards));
  const cardTypes =
    query.isOffline && !query.data ? omitRepeatedFailures(visibleTypes) : visibleTypes;
  const mountedTypes = isSelected ? cardTypes : cardTypes.slice(0, NEIGHBOR_CARD_COUNT);

  return (
    <>
      <WrapRow variant="tiles">
        {mountedTypes.map((type) => {
          const DashboardCard = CARDS[type];
          return (
            <GridCell key={type} isFullWidth={!COLUMN_CARD_TYPES.includes(type)}>
              <DashboardCard place={place} />
            </GridCell>
          );
        })}
      </WrapRow>
      <EditPrompt isEmpty={visibleTypes.length === 0} />
    </>
  );
}
