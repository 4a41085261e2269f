import type { QuickAction } from '@Services/LaunchService';

import { DESTINATIONS } from './routeRegistry';

/** app.config.ts generates the Android resources. */
const ICONS_BY_DESTINATION: Record<string, QuickAction['icon']> = {
  Radar: { ios: 'map', android: 'shortcut_radar' },
  Alerts: { ios: 'exclamationmark.triangle', android: 'shortcut_alerts' },
  Aviation: { ios: 'airplane', android: 'shortcut_aviation' },
};

export function listQuickActions(): QuickAction[] {
  return DESTINATIONS.flatMap(({ name, getTitle }) => {
    const icon = ICONS_BY_DESTINATION[name];
    return icon ? [{ title: getTitle(), url: `echotop://${name.toLowerCase()}`, icon }] : [];
  });
}
