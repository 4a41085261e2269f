/** In display order. */
export const SITE_PRODUCT_IDS = [
  'reflectivity',
  'velocity',
  'correlation',
  'hydrometeorClass',
  'differentialReflectivity',
  'echoTops',
  'integratedLiquid',
] as const;

export const NEXRAD_SOURCE = 'NOAA NEXRAD';

export const GUIDE_SECTION_IDS: Record<(typeof SITE_PRODUCT_IDS)[number], string> = {
  reflectivity: 'siteReflectivity',
  velocity: 'siteVelocity',
  correlation: 'siteCorrelation',
  hydrometeorClass: 'siteHydrometeorClass',
  differentialReflectivity: 'siteDifferentialReflectivity',
  echoTops: 'siteEchoTops',
  integratedLiquid: 'siteIntegratedLiquid',
};
