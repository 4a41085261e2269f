import { LIMIT_NAMES } from '@Constants/aviation';
import { METERS_PER_FOOT } from '@Constants/units';
import type { Conditions, LimitName, Limits, RouteStation } from '@Types/aviation';
import {
  type HazardCode,
  listObservedHazards,
  listPeriodHazards,
} from '@Utils/Aviation/aviationHazards';
import { evaluateLimits } from '@Utils/Aviation/personalLimits';

/** From this altitude, every flight in the US is under instrument rules. */
const CLASS_A_FLOOR_FT = 18_000;
/** The distance that a visual flight keeps below cloud (14 CFR 91.155). */
const getCloudClearanceFt = (altitudeFt: number): number => (altitudeFt < 10_000 ? 500 : 1000);

/** `causes` are the forecast periods and observation that have the condition. */
export type ConditionFinding = { causes: Conditions[] } & (
  | { type: 'hazard'; code: HazardCode }
  | { type: 'limit'; name: LimitName; limit: number }
  | { type: 'category' | 'cruiseCeiling' }
);

export function getFindingKey(finding: ConditionFinding): string {
  if (finding.type === 'hazard') return finding.code;
  return finding.type === 'limit' ? finding.name : finding.type;
}

/** Returns Infinity without a ceiling. An unknown elevation counts as sea level. */
export function computeCeilingMslFt(
  { ceilingFt }: Conditions,
  { elevationM }: RouteStation,
): number {
  const altitudeFt = (ceilingFt ?? Infinity) + (elevationM ?? 0) / METERS_PER_FOOT;
  return Math.round(altitudeFt / 100) * 100;
}

function listHazardFindings({ taf }: RouteStation, conditions: Conditions[]): ConditionFinding[] {
  function listCodes(entry: Conditions): HazardCode[] {
    if ('raw' in entry) return listObservedHazards(entry);
    return taf ? listPeriodHazards(taf, entry) : [];
  }
  return [...new Set(conditions.flatMap(listCodes))].map((code) => ({
    type: 'hazard',
    code,
    causes: conditions.filter((entry) => listCodes(entry).includes(code)),
  }));
}

function listValueFindings(
  { runways }: RouteStation,
  conditions: Conditions[],
  limits: Limits,
): ConditionFinding[] {
  const results = conditions.map((entry) => ({
    entry,
    ...evaluateLimits(entry, { limits, runways }),
  }));
  const listCauses = (name: LimitName): Conditions[] =>
    results.filter(({ exceededNames }) => exceededNames.includes(name)).map(({ entry }) => entry);
  const findings: ConditionFinding[] = [];
  // IFR is a finding of its own unless a limit finding already states its ceiling or visibility.
  const statedCauses = [...listCauses('ceiling'), ...listCauses('visibility')];
  const categoryCauses = conditions.filter(
    (entry) => !['VFR', 'MVFR'].includes(entry.category) && !statedCauses.includes(entry),
  );
  if (categoryCauses.length > 0) findings.push({ type: 'category', causes: categoryCauses });
  for (const name of LIMIT_NAMES) {
    const limit = limits[name];
    const causes = listCauses(name);
    if (limit !== undefined && causes.length > 0) {
      findings.push({ type: 'limit', name, limit, causes });
    }
  }
  return findings;
}

export function listConditionFindings(
  station: RouteStation,
  conditions: Conditions[],
  { limits, altitudeFt }: { limits: Limits; altitudeFt: number },
): ConditionFinding[] {
  const findings = [
    ...listHazardFindings(station, conditions),
    ...listValueFindings(station, conditions, limits),
  ];
  const isCeilingFlagged = findings
    .map(getFindingKey)
    .some((key) => key === 'ceiling' || key === 'category');
  if (isCeilingFlagged || altitudeFt >= CLASS_A_FLOOR_FT) return findings;
  const minCeilingFt = altitudeFt + getCloudClearanceFt(altitudeFt);
  const causes = conditions.filter((entry) => computeCeilingMslFt(entry, station) < minCeilingFt);
  return causes.length > 0 ? [...findings, { type: 'cruiseCeiling', causes }] : findings;
}
