import { MINUTE_MS } from '@Constants/durations';
import type { AndroidWidgetService } from '@Services/WidgetService';
import { getStore } from '@Stores/Core/store';
import { type WidgetOptions, widgetsStore } from '@Stores/widgetsStore';

import type { WidgetServices } from './widgetServices';

/** Applies when the user leaves the prompt for the home screen, as by dragging the widget. */
const PROMPT_TIMEOUT_MS = 2 * MINUTE_MS;
/** The launcher can bind the widget shortly after its prompt closes. */
const BIND_TIMEOUT_MS = 3000;

/**
 * Opens the launcher's prompt, and stores `options` for the widget that it adds. Android does not
 * report a canceled prompt, so the options expire. Without a prompt, they apply to the widget that
 * the user adds from the home screen.
 */
export async function pinWidget(
  { clock, storage, system, widget }: WidgetServices & { widget: AndroidWidgetService },
  options: WidgetOptions,
): Promise<'requested' | 'unsupported' | 'saveFailed'> {
  const store = getStore(storage, widgetsStore);
  const pendingExpiryMs = clock.getTime() + PROMPT_TIMEOUT_MS;
  if (!store.setState({ pendingOptions: options, pendingExpiryMs })) return 'saveFailed';

  if (!(await widget.requestPin(options.kind))) {
    store.setState({ pendingExpiryMs: null });
    return 'unsupported';
  }

  // The prompt is an activity of the launcher, so the app resumes when it closes.
  const unsubscribe = system.subscribeToForeground((isForeground) => {
    if (!isForeground) return;
    unsubscribe();
    store.setState({ pendingExpiryMs: clock.getTime() + BIND_TIMEOUT_MS });
  });
  return 'requested';
}
