import type { Hue } from '@Constants/colors';
import { i18n } from '@Locales/i18n';

const LEVEL_HUES: Hue[] = ['green', 'yellow', 'orange', 'red', 'red', 'magenta'];

/** `level` is a value of the R, S or G scale, from 0 to 5. */
export function getLevelHue(level: number | null): Hue {
  return LEVEL_HUES[level ?? -1] ?? 'gray';
}

export function formatLevelName(level: number | null): string {
  const names = i18n.t('products:scales.levels', { returnObjects: true });
  return names[level ?? -1] ?? i18n.t('products:scales.unknownLevel');
}
