import { i18n } from '@Locales/i18n';

export type RequestFailure = 'connection' | 'provider' | 'notFound' | 'rateLimit' | 'server';

export interface FailureDetails {
  /** The cause of `isOffline`. */
  failure: RequestFailure | null;
  /** The name of the provider, if it is known. */
  source: string | undefined;
}

/** Names the cause of a failed request. Only `connectionMessage` mentions the connection. */
export function formatFailure(
  { failure, source }: Partial<FailureDetails>,
  connectionMessage: string = i18n.t('states.noData'),
): string {
  if (!failure || failure === 'connection') return connectionMessage;
  return i18n.t(`failures.${failure}`, { source: source ?? i18n.t('failures.unknownProvider') });
}
