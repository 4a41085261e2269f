import type { MapKeyEntry } from '@Components/Outlooks/MapKey';
import { i18n } from '@Locales/i18n';
import type { MapPolygon } from '@Services/MapService';
import type { OutlookHazard, OutlookLayer } from '@Types/outlook';
import { getPolygonParts } from '@Utils/Geo/geoJson';
import { countContours, formatLevelName, getLevelHue } from '@Utils/Outlooks/riskFormat';
import type { Theme } from '@Utils/theme';
import { formatPercent } from '@Utils/unitFormat';

// The light theme's yellow and orange outlines are both brown, so the fills must differ.
const FILL_ALPHA_HEX = { dark: '59', light: '8C' };
const THUNDERSTORM_FILL_ALPHA_HEX = '1F';

/** Returns the polygons in drawing order: ascending values, then the intensity outlines. */
export function createRiskPolygons(
  hazard: OutlookHazard,
  { kind, areas }: OutlookLayer,
  { colors, hues, isDark }: Theme,
): (MapPolygon & MapKeyEntry)[] {
  const fillAlphaHex = FILL_ALPHA_HEX[isDark ? 'dark' : 'light'];
  const sortedAreas = [...areas].sort(
    (first, second) =>
      Number(first.measure === 'intensity') - Number(second.measure === 'intensity') ||
      first.value - second.value,
  );
  return sortedAreas.map(({ measure, value, polygon }, index) => {
    const shape = { id: String(index), parts: getPolygonParts(polygon), strokeWidth: 1.5 };
    if (measure === 'intensity') {
      const label = i18n.t('outlooks:map.intensity');
      return {
        ...shape,
        label,
        strokeColor: colors.textPrimary,
        fillColor: `${colors.textPrimary}00`,
      };
    }
    const isLevel = measure === 'level';
    const { fill, text } = hues[getLevelHue(hazard, isLevel ? value : countContours(kind, value))];
    return {
      ...shape,
      label: isLevel ? formatLevelName(hazard, value) : formatPercent(value),
      strokeColor: text,
      fillColor: fill + (value === 0 ? THUNDERSTORM_FILL_ALPHA_HEX : fillAlphaHex),
    };
  });
}
