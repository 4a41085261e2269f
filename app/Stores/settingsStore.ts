import * as z from 'zod/mini';

import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@Constants/limits';
import { UNIT_OPTIONS } from '@Constants/units';

import { createRecordListSchema, type StoreDefinition } from './Core/storeDefinition';

export const OUTLOOK_DAY_OPTIONS = [5, 7, 10] as const;
export const THEME_OPTIONS = ['system', 'light', 'dark'] as const;
export const NAV_STYLE_OPTIONS = ['tabs', 'drawer'] as const;
export const DEFAULT_NAV_STYLE = 'tabs';

/** An absent unit follows the device locale. */
const unitsSchema = z.object({
  temp: z.catch(z.optional(z.enum(UNIT_OPTIONS.temp)), undefined),
  wind: z.catch(z.optional(z.enum(UNIT_OPTIONS.wind)), undefined),
  precipitation: z.catch(z.optional(z.enum(UNIT_OPTIONS.precipitation)), undefined),
  distance: z.catch(z.optional(z.enum(UNIT_OPTIONS.distance)), undefined),
  pressure: z.catch(z.optional(z.enum(UNIT_OPTIONS.pressure)), undefined),
  time: z.catch(z.optional(z.enum(UNIT_OPTIONS.time)), undefined),
});

const schema = z.object({
  units: z.catch(z.partial(unitsSchema), {}),
  outlookDays: z.catch(z.literal(OUTLOOK_DAY_OPTIONS), 5),
  theme: z.catch(z.enum(THEME_OPTIONS), 'system'),
  textScale: z.catch(z.number().check(z.gte(MIN_TEXT_SCALE), z.lte(MAX_TEXT_SCALE)), 1),
  highContrast: z.catch(z.boolean(), false),
  reduceMotion: z.catch(z.boolean(), false),
  navStyle: z.catch(z.enum(NAV_STYLE_OPTIONS), DEFAULT_NAV_STYLE),
  /** Destination names, interpreted by `resolveTabs`. Empty means the default tabs. */
  tabOrder: createRecordListSchema(z.string()),
  disclaimerAccepted: z.catch(z.boolean(), false),
  isFirstRunComplete: z.catch(z.boolean(), false),
});

export type Settings = z.infer<typeof schema>;

export const settingsStore: StoreDefinition<Settings> = {
  key: 'settings',
  area: 'userData',
  version: 1,
  schema,
};
