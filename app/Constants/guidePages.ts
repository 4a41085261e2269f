import type { GuideGroupId, GuidePageId } from '@Types/guide';
import type { IconName } from '@Types/icon';

import type { Hue } from './colors';

interface GuideGroup {
  id: GuideGroupId;
  pages: { id: GuidePageId; icon: IconName; hue: Hue }[];
}

/** In display order. The text of each page is in `Locales/en/guide/`. */
export const GUIDE_GROUPS: GuideGroup[] = [
  {
    id: 'theory',
    pages: [
      { id: 'atmosphere', icon: 'layers', hue: 'blue' },
      { id: 'pressure', icon: 'speedometer', hue: 'green' },
      { id: 'fronts', icon: 'flag', hue: 'red' },
      { id: 'fog', icon: 'reorder-four', hue: 'gray' },
      { id: 'thunderstorms', icon: 'thunderstorm', hue: 'purple' },
      { id: 'icing', icon: 'snow', hue: 'teal' },
      { id: 'turbulence', icon: 'shuffle', hue: 'orange' },
      { id: 'formulas', icon: 'calculator', hue: 'yellow' },
    ],
  },
  {
    id: 'reports',
    pages: [
      { id: 'metar', icon: 'document-text', hue: 'indigo' },
      { id: 'taf', icon: 'time', hue: 'blue' },
      { id: 'pirep', icon: 'airplane', hue: 'purple' },
      { id: 'categories', icon: 'eye', hue: 'magenta' },
      { id: 'clouds', icon: 'cloud', hue: 'gray' },
      { id: 'quality', icon: 'pulse', hue: 'green' },
    ],
  },
  {
    id: 'maps',
    pages: [
      { id: 'radar', icon: 'radio', hue: 'teal' },
      { id: 'localRadar', icon: 'locate', hue: 'red' },
      { id: 'satellite', icon: 'planet', hue: 'pink' },
      { id: 'alerts', icon: 'warning', hue: 'orange' },
    ],
  },
];

export const GUIDE_PAGES = GUIDE_GROUPS.flatMap(({ pages }) => pages);

export const GUIDE_PAGE_IDS = GUIDE_PAGES.map(({ id }) => id);
