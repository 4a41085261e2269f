import type { Hue } from '@Constants/colors';
import type { AlertCheckStatus } from '@Types/alert';
import type { IconName } from '@Types/icon';

/** The symbol of an empty alert list. Green is reserved for a successful check. */
export const CHECK_STATUS_SYMBOLS: Record<AlertCheckStatus, { icon: IconName; hue: Hue }> = {
  checking: { icon: 'ellipsis-horizontal', hue: 'gray' },
  checked: { icon: 'checkmark-circle', hue: 'green' },
  notOffered: { icon: 'earth', hue: 'indigo' },
  failed: { icon: 'alert-circle', hue: 'orange' },
};
