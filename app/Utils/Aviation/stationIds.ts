interface ParsedStationIds {
  /** Distinct, in upper case and in input order. */
  stationIds: string[];
  invalidTokens: string[];
}

export function isStationId(text: string): boolean {
  return /^[A-Z0-9]{4}$/i.test(text);
}

export function parseStationIds(text: string): ParsedStationIds {
  const tokens = text
    .normalize('NFKC')
    .split(/[\s,;]+/)
    .filter((token) => token !== '');
  return {
    stationIds: [...new Set(tokens.filter(isStationId).map((token) => token.toUpperCase()))],
    invalidTokens: tokens.filter((token) => !isStationId(token)),
  };
}
