/** Accented Latin letters are included, so that a name such as "Zürich" stays one token. */
const TOKEN_PATTERN = /[A-Z0-9\u00c0-\u024f]+/gi;

interface ParsedStationIds {
  /** Distinct, in upper case and in input order. */
  stationIds: string[];
  invalidTokens: string[];
}

export function isStationId(text: string): boolean {
  return /^[A-Z0-9]{4}$/i.test(text);
}

/** Matches the form of an IATA or FAA code, which only the server can resolve. */
export function isAirportCode(text: string): boolean {
  return /^[A-Z0-9]{3}$/i.test(text);
}

export function splitStationTokens(text: string): string[] {
  return text.normalize('NFKC').match(TOKEN_PATTERN) ?? [];
}

export function parseStationIds(
  text: string,
  stationIdsByCode: Record<string, string> = {},
): ParsedStationIds {
  const tokens = splitStationTokens(text).map(
    (token) => stationIdsByCode[token.toUpperCase()] ?? token,
  );
  return {
    stationIds: [...new Set(tokens.filter(isStationId).map((token) => token.toUpperCase()))],
    invalidTokens: tokens.filter((token) => !isStationId(token)),
  };
}
