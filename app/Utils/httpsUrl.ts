// A user name is rejected, because "https://weather.gov@example.com" would hide the real host.
const HTTPS_URL_PATTERN = /^https:\/\/([\w.-]+)(?::\d+)?(?:[/?#]|$)/i;

/** Returns null unless the URL uses HTTPS and has no user info. */
export function getHttpsHost(url: string): string | null {
  return HTTPS_URL_PATTERN.exec(url)?.[1] ?? null;
}
