import type { Services } from '@Services/Services';

/** The services that the widgets need. The Android task creates no others. */
export type WidgetServices = Pick<
  Services,
  'clock' | 'http' | 'location' | 'storage' | 'system' | 'widget'
>;
