import type { ComponentType } from 'react';

import type { Destination } from '@Hooks/useDestinations';

import { alertsRoutes } from './Features/alertsRoutes';
import { aviationRoutes } from './Features/aviationRoutes';
import { calculatorsRoutes } from './Features/calculatorsRoutes';
import { forecastRoutes } from './Features/forecastRoutes';
import { learningRoutes } from './Features/learningRoutes';
import { observationsRoutes } from './Features/observationsRoutes';
import { placesRoutes } from './Features/placesRoutes';
import { productsRoutes } from './Features/productsRoutes';
import { radarRoutes } from './Features/radarRoutes';
import { resourcesRoutes } from './Features/resourcesRoutes';
import { settingsRoutes } from './Features/settingsRoutes';
import { widgetsRoutes } from './Features/widgetsRoutes';

/** In menu order. */
const FEATURES = [
  forecastRoutes,
  radarRoutes,
  aviationRoutes,
  alertsRoutes,
  placesRoutes,
  productsRoutes,
  observationsRoutes,
  calculatorsRoutes,
  resourcesRoutes,
  learningRoutes,
  widgetsRoutes,
  settingsRoutes,
];

export const SCREENS: Record<string, ComponentType> = Object.assign(
  {},
  ...FEATURES.map((feature) => feature.screens),
);

export const DESTINATIONS: Destination[] = FEATURES.flatMap((feature) => feature.destinations);

export const EFFECTS: ComponentType[] = FEATURES.flatMap((feature) => feature.effects ?? []);
