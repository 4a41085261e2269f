import type { PermissionStatus } from '@Services/LocationService';

import type { WidgetServices } from './widgetServices';

interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<PermissionStatus>;
}

/** iOS extends When In Use to a widget with `NSWidgetWantsLocation`. Android has no equivalent. */
export function selectTravelPermission({ location, widget }: WidgetServices): Permission {
  if (widget.platform === 'ios') {
    return { getStatus: location.getPermission, requestAccess: location.requestPermission };
  }
  return {
    getStatus: location.getBackgroundPermission,
    requestAccess: location.requestBackgroundPermission,
  };
}
