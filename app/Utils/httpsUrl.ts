// A user name is rejected, because "https://weather.gov@example.com" would hide the real host.
const HTTPS_URL_PATTERN = /^https:\/\/([\w.-]+)(?::\d+)?(?:[/?#]|$)/i;

/** Returns null for anything but a plain HTTPS address. */
export function getHttpsHost(url: string): string | null {
  return HTTPS_URL_PATTERN.exec(url)?.[1] ?? null;
}
