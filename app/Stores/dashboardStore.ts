import * as z from 'zod/mini';

import { createRecordListSchema, type StoreDefinition } from './Core/storeDefinition';

export const TILE_TYPES = [
  'airQuality',
  'uv',
  'wind',
  'pressure',
  'sun',
  'moon',
  'humidity',
  'visibility',
] as const;

/** In default order. */
const CARD_TYPES = [
  'current',
  'alerts',
  'nextHour',
  'hourly',
  'outlook',
  'daily',
  'radar',
  ...TILE_TYPES,
  'aviation',
] as const;

export type CardType = (typeof CARD_TYPES)[number];
export type TileType = (typeof TILE_TYPES)[number];

const INITIALLY_HIDDEN_TYPES: CardType[] = ['humidity', 'visibility'];

export const DEFAULT_CARD_TYPES = CARD_TYPES.filter(
  (type) => !INITIALLY_HIDDEN_TYPES.includes(type),
);

export function isTileType(type: CardType): type is TileType {
  return TILE_TYPES.some((tileType) => tileType === type);
}

const schema = z.object({
  cards: createRecordListSchema(
    z.object({ type: z.enum(CARD_TYPES), visible: z.boolean(), order: z.int() }),
  ),
});

type DashboardLayout = z.infer<typeof schema>;

export const dashboardStore: StoreDefinition<DashboardLayout> = {
  key: 'dashboardLayout',
  area: 'userData',
  version: 1,
  schema,
};

/** Returns the first position below the current conditions that agrees with the default order. */
function findInsertionIndex(types: CardType[], newType: CardType): number {
  const laterTypes = CARD_TYPES.slice(CARD_TYPES.indexOf(newType));
  const index = types.findIndex(
    (type, typeIndex) => typeIndex > types.indexOf('current') && laterTypes.includes(type),
  );
  return index < 0 ? types.length : index;
}

/** A default card that `cards` does not mention is visible. */
export function listVisibleCardTypes(cards: DashboardLayout['cards']): CardType[] {
  const storedTypes = cards
    .filter((card) => card.visible)
    .sort((first, second) => first.order - second.order)
    .map((card) => card.type);
  const newTypes = DEFAULT_CARD_TYPES.filter((type) => cards.every((card) => card.type !== type));
  const types = [...new Set(storedTypes)];
  for (const type of newTypes) types.splice(findInsertionIndex(types, type), 0, type);
  return types;
}

export function listHiddenCardTypes(visibleTypes: readonly CardType[]): CardType[] {
  return CARD_TYPES.filter((type) => !visibleTypes.includes(type));
}

export function createLayout(visibleTypes: readonly CardType[]): DashboardLayout {
  const types = [...visibleTypes, ...listHiddenCardTypes(visibleTypes)];
  return {
    cards: types.map((type, order) => ({ type, visible: visibleTypes.includes(type), order })),
  };
}
