import { DESTINATIONS } from '@Constants/destinations';
import { i18n } from '@Locales/i18n';
import type { QuickAction } from '@Services/LaunchService';
import type { DestinationName } from '@Types/navigation';

/** app.config.ts generates the Android resources. */
const ICONS_BY_DESTINATION: Partial<Record<DestinationName, QuickAction['icon']>> = {
  Radar: { ios: 'map', android: 'shortcut_radar' },
  Alerts: { ios: 'exclamationmark.triangle', android: 'shortcut_alerts' },
  Aviation: { ios: 'airplane', android: 'shortcut_aviation' },
};

export function listQuickActions(): QuickAction[] {
  return DESTINATIONS.flatMap(({ name }) => {
    const title = i18n.t(`navigation:${name}.title`);
    const icon = ICONS_BY_DESTINATION[name];
    return icon ? [{ title, url: `echotop://${name.toLowerCase()}`, icon }] : [];
  });
}
