import type { ComponentType } from 'react';

import type { Destination } from './featureRoutes';
import { forecastRoutes } from './Features/forecastRoutes';
import { placesRoutes } from './Features/placesRoutes';

/** In menu order. */
const FEATURES = [forecastRoutes, placesRoutes];

export const SCREENS: Record<string, ComponentType> = Object.assign(
  {},
  ...FEATURES.map((feature) => feature.screens),
);

export const DESTINATIONS: Destination[] = FEATURES.flatMap((feature) => feature.destinations);

export const EFFECTS: ComponentType[] = FEATURES.flatMap((feature) => feature.effects ?? []);
