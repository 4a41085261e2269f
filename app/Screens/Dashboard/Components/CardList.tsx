import { type ComponentType, memo, type ReactNode } from 'react';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { ExpiredForecastNotice } from '@Components/Forecast/ExpiredForecastNotice';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { GridCell } from '@Components/Layout/GridCell';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import { useStoreState } from '@Contexts/useStore';
import { useUrgentAlert } from '@Hooks/Alerts/useUrgentAlert';
import {
  type CardType,
  dashboardStore,
  isTileType,
  listVisibleCardTypes,
  TILE_TYPES,
  type TileType,
} from '@Stores/dashboardStore';
import { isForecastExpired } from '@Utils/Forecast/forecastSelection';

import type { DashboardCardProps, PlacePageProps } from '../cardProps';
import { AlertsCard } from './AlertsCard';
import { AviationCard } from './AviationCard';
import { CurrentCard } from './CurrentCard';
import { DailyCard } from './DailyCard';
import { EditPrompt } from './EditPrompt';
import { HourlyCard } from './HourlyCard';
import { NextHourCard } from './NextHourCard';
import { OutlookCard } from './OutlookCard';
import { RadarCard } from './RadarCard';
import { TileCard } from './TileCard';
import { UrgentAlertCard } from './UrgentAlertCard';

const CARDS: Record<Exclude<CardType, TileType>, ComponentType<DashboardCardProps>> = {
  current: memo(CurrentCard),
  nextHour: memo(NextHourCard),
  hourly: memo(HourlyCard),
  outlook: memo(OutlookCard),
  daily: memo(DailyCard),
  aviation: memo(AviationCard),
  radar: memo(RadarCard),
  alerts: memo(AlertsCard),
};

const FORECAST_CARD_TYPES: CardType[] = ['current', 'hourly', 'daily'];
const COLUMN_CARD_TYPES: CardType[] = ['daily', 'radar'];
/** Adjacent cards of a group share a row if they fit. The last two can shrink to a StatusLine. */
const ROW_GROUPS: CardType[][] = [COLUMN_CARD_TYPES, [...TILE_TYPES], ['alerts', 'nextHour']];
/** Enough to fill the screen during a swipe. */
const NEIGHBOR_CARD_COUNT = 6;

const needsForecast = (type: CardType): boolean =>
  FORECAST_CARD_TYPES.includes(type) || (isTileType(type) && type !== 'airQuality');

/** The forecast cards share one response, so only the first reports its failure or expiry. */
function omitRepeatedFailures(cardTypes: CardType[]): CardType[] {
  const repeatedTypes = cardTypes.filter(needsForecast).slice(1);
  return cardTypes.filter((type) => !repeatedTypes.includes(type));
}

const canShareRow = (types: CardType[]): boolean =>
  ROW_GROUPS.some((group) => types.every((type) => group.includes(type)));

function groupIntoRows(cardTypes: CardType[]): CardType[][] {
  const rows: CardType[][] = [];
  for (const type of cardTypes) {
    const lastRow = rows.at(-1);
    if (lastRow && canShareRow([...lastRow, type])) lastRow.push(type);
    else rows.push([type]);
  }
  return rows;
}

export function CardList({ place, isSelected }: PlacePageProps): ReactNode {
  const now = useNow();
  const query = useForecastQuery(place);
  const visibleTypes = listVisibleCardTypes(useStoreState(dashboardStore, (state) => state.cards));
  const hasUrgentAlert = useUrgentAlert(place) !== undefined;
  const isExpired = query.data !== undefined && isForecastExpired(query.data, now);
  const isForecastMissing = isExpired || (query.isOffline && !query.data);
  const cardTypes = (isForecastMissing ? omitRepeatedFailures(visibleTypes) : visibleTypes).filter(
    (type) => type !== 'alerts' || !hasUrgentAlert,
  );
  const mountedTypes = isSelected ? cardTypes : cardTypes.slice(0, NEIGHBOR_CARD_COUNT);

  function renderCard(type: CardType): ReactNode {
    if (isExpired && needsForecast(type)) {
      return (
        <GridCell key={type} isFullWidth>
          <ExpiredForecastNotice />
        </GridCell>
      );
    }
    if (isTileType(type)) return <TileCard key={type} type={type} place={place} />;
    const DashboardCard = CARDS[type];
    const card = <DashboardCard key={type} place={place} />;
    return COLUMN_CARD_TYPES.includes(type) ? <GridCell key={type}>{card}</GridCell> : card;
  }

  function renderRow(rowTypes: CardType[]): ReactNode[] {
    const cards = rowTypes.filter((type) => mountedTypes.includes(type)).map(renderCard);
    // A full-width card has no wrapper, so one that renders nothing leaves no gap.
    if (cards.length === 0 || !canShareRow(rowTypes)) return cards;
    // The key is independent of `mountedTypes`, so omitting a card does not remount its neighbors.
    return [
      <WrapRow key={rowTypes[0]} variant="tiles">
        {cards}
      </WrapRow>,
    ];
  }

  return (
    <>
      <UrgentAlertCard place={place} />
      {groupIntoRows(visibleTypes).flatMap(renderRow)}
      <EditPrompt isEmpty={visibleTypes.length === 0} />
      {query.data && (
        <ForecastFooter
          source={query.data.source}
          hasAirQuality={visibleTypes.includes('airQuality')}
        />
      )}
    </>
  );
}
