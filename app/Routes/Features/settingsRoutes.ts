import type { FeatureRoutes } from '../featureRoutes';

export const settingsRoutes: FeatureRoutes = { screens: {}, destinations: [] };
