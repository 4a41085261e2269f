/** The first match decides: "Wind Chill" is cold, and "Hurricane Force Wind" is marine. */
const FAMILY_PATTERNS = [
  ['tornado', /tornado/i],
  ['thunderstorm', /thunderstorm|severe weather/i],
  ['marine', /marine|small craft|gale|seas\b|spray|hurricane force|brisk|^storm w|low water/i],
  ['tropical', /hurricane|typhoon|tropical/i],
  ['coastal', /tsunami|surge|surf|rip current|beach|coastal|lakeshore/i],
  ['flood', /flood|hydrologic/i],
  ['winter', /winter|snow|blizzard|\bice\b|freez|frost|cold|chill|avalanche/i],
  ['heat', /\bheat/i],
  ['fire', /fire|red flag/i],
  ['air', /fog|smoke|dust|\bair\b|ashfall/i],
  ['wind', /wind/i],
  ['geologic', /earthquake|volcano/i],
  ['civil', /civil|evacuation|shelter|emergency|law enforcement|materials|nuclear|radiolog|911/i],
] as const;

export type HazardFamily = (typeof FAMILY_PATTERNS)[number][0] | 'other';

export function getHazardFamily(event: string): HazardFamily {
  return FAMILY_PATTERNS.find(([, pattern]) => pattern.test(event))?.[0] ?? 'other';
}
