import type { GuidePageId } from '@Types/guide';

import type { Hue } from './colors';

/** In display order. The text of each page is in `Locales/en/guide.json`. */
export const GUIDE_PAGES = [
  { id: 'metar', icon: 'document-text', hue: 'indigo' },
  { id: 'taf', icon: 'time', hue: 'blue' },
  { id: 'pirep', icon: 'airplane', hue: 'purple' },
  { id: 'categories', icon: 'eye', hue: 'magenta' },
  { id: 'clouds', icon: 'cloud', hue: 'gray' },
  { id: 'radar', icon: 'radio', hue: 'teal' },
  { id: 'localRadar', icon: 'locate', hue: 'red' },
  { id: 'satellite', icon: 'planet', hue: 'pink' },
  { id: 'alerts', icon: 'warning', hue: 'orange' },
  { id: 'formulas', icon: 'calculator', hue: 'yellow' },
  { id: 'quality', icon: 'pulse', hue: 'green' },
] as const satisfies { id: GuidePageId; icon: string; hue: Hue }[];
