import * as z from 'zod/mini';

import { WIDGET_KINDS } from '@Constants/widgets';
import type { InstalledWidget } from '@Types/widget';

import { createRecordListSchema, type StoreDefinition } from './Core/storeDefinition';

const optionsSchema = z.object({
  kind: z.catch(z.enum(WIDGET_KINDS), 'current'),
  mode: z.catch(z.enum(['fixed', 'travel']), 'fixed'),
  placeId: z.catch(z.nullable(z.string()), null),
});

const configSchema = z.extend(optionsSchema, { widgetId: z.int() });

const schema = z.object({
  configs: createRecordListSchema(configSchema),
  /** Chosen in the app for an Android widget whose ID the launcher has not assigned yet. */
  pendingOptions: z.catch(z.nullable(optionsSchema), null),
  /** The time at which `pendingOptions` is discarded, or null for no expiry. */
  pendingExpiryMs: z.catch(z.nullable(z.number()), 0),
});

export type WidgetOptions = z.infer<typeof optionsSchema>;
export type WidgetConfig = z.infer<typeof configSchema>;
export type WidgetsState = z.infer<typeof schema>;

export const widgetsStore: StoreDefinition<WidgetsState> = {
  key: 'widgets',
  area: 'userData',
  version: 1,
  schema,
};

export function hasTravelWidget({ configs }: Pick<WidgetsState, 'configs'>): boolean {
  return configs.some((config) => config.mode === 'travel');
}

export function findConfig(state: WidgetsState, widgetId?: number): WidgetConfig | undefined {
  return state.configs.find((config) => config.widgetId === widgetId);
}

export function upsertConfig(state: WidgetsState, config: WidgetConfig): WidgetsState {
  const configs = findConfig(state, config.widgetId)
    ? state.configs.map((other) => (other.widgetId === config.widgetId ? config : other))
    : [...state.configs, config];
  return { ...state, configs };
}

export function removeConfig(state: WidgetsState, widgetId: number): WidgetsState {
  return { ...state, configs: state.configs.filter((config) => config.widgetId !== widgetId) };
}

export function discardExpiredOptions(state: WidgetsState, now: number): WidgetsState {
  const isExpired = state.pendingExpiryMs !== null && now >= state.pendingExpiryMs;
  return isExpired ? { ...state, pendingOptions: null } : state;
}

/**
 * Returns exactly one config for each of `widgets`. A fixed widget that has never had a place gets
 * `defaultPlaceId`. One whose place was deleted keeps that ID.
 */
export function reconcileConfigs(
  state: WidgetsState,
  widgets: InstalledWidget[],
  defaultPlaceId: string | null,
): WidgetsState {
  const pinnedWidget = widgets.find(
    ({ widgetId, kind }) => kind === state.pendingOptions?.kind && !findConfig(state, widgetId),
  );
  const configs = widgets.map(({ widgetId, kind }): WidgetConfig => {
    const options = widgetId === pinnedWidget?.widgetId ? state.pendingOptions : null;
    const defaults = { widgetId, kind, mode: 'fixed', placeId: null } as const;
    const config = findConfig(state, widgetId) ?? { ...defaults, ...options };
    if (config.mode === 'travel') return config;
    return { ...config, placeId: config.placeId ?? defaultPlaceId };
  });
  return { ...state, configs, pendingOptions: pinnedWidget ? null : state.pendingOptions };
}
