export const MIN_MAP_ZOOM = 3;

/** At a higher zoom, a tile index would be nearly as precise as a 0.1° grid point. */
export const MAX_MAP_ZOOM = 10;

/** Above MAX_MAP_ZOOM, the device magnifies the tiles of that level. */
export const MAX_MAGNIFIED_ZOOM = 12;

const DARK = {
  land: '#1D1F21',
  water: '#111A24',
  road: '#34383B',
  minorBorder: '#2F3336',
  border: '#767C80',
  label: '#E2E4E6',
};

export type MapPalette = typeof DARK;

/** Desaturated, so that only data layers use color. */
export const MAP_PALETTES = {
  dark: DARK,
  light: {
    land: '#E9EBEE',
    water: '#C6D6E6',
    road: '#FFFFFF',
    minorBorder: '#D3D6DB',
    border: '#858B90',
    label: '#24272A',
  },
  darkHighContrast: {
    land: '#000000',
    water: '#10243A',
    road: '#55595D',
    minorBorder: '#3A3E41',
    border: '#E2E4E6',
    label: '#FFFFFF',
  },
  lightHighContrast: {
    land: '#FFFFFF',
    water: '#B4CFEA',
    road: '#B4B8BA',
    minorBorder: '#C4C8CC',
    border: '#24272A',
    label: '#000000',
  },
} satisfies Record<string, MapPalette>;
