import { i18n } from '@Locales/i18n';
import type { Conditions, ReportGroup } from '@Types/aviation';
import { formatVisibility } from '@Utils/Aviation/aviationFormat';
import { formatCategory, normalizeCategory } from '@Utils/Aviation/flightCategory';
import { formatNumber } from '@Utils/unitFormat';

const ELEMENTS = ['ceiling', 'visibility'] as const;

type Element = (typeof ELEMENTS)[number];

function getElementCategory(conditions: Conditions, element: Element): Conditions['category'] {
  return normalizeCategory(conditions[`${element}Category`]);
}

function listDecidingElements(conditions: Conditions): Element[] {
  return ELEMENTS.filter((element) => conditions[`${element}Category`] === conditions.category);
}

function findElementGroup(
  groups: ReportGroup[],
  conditions: Conditions,
  element: Element,
): ReportGroup | undefined {
  const ceilingLayer = conditions.cloudLayers.find(
    ({ cover, baseFt }) =>
      baseFt !== null && baseFt === conditions.ceilingFt && cover !== 'FEW' && cover !== 'SCT',
  );
  const description = (element === 'ceiling' ? ceilingLayer : conditions.visibility)?.description;
  return groups.find((group) => group.decodedText === description);
}

/** The category limits are in statute miles, so a metric visibility is also given in them. */
function describeCause(conditions: Conditions, element: Element): string {
  const cause = i18n.t(`report:reasons.${element}.${getElementCategory(conditions, element)}`);
  const { visibility } = conditions;
  if (element !== 'visibility' || visibility?.unit !== 'm' || visibility.bound) return cause;
  return i18n.t('report:reasons.converted', {
    cause,
    distance: formatVisibility(visibility),
    miles: formatNumber(visibility.distanceSm, 2),
  });
}

/** "IFR, because the ceiling is from 500 to 999 ft". */
function describeCategory(conditions: Conditions): string {
  const category = normalizeCategory(conditions.category);
  if (category !== conditions.category) return formatCategory(category);

  const [first = '', second] = listDecidingElements(conditions).map((element) =>
    describeCause(conditions, element),
  );
  const reason = i18n.t('report:reasons.known', {
    category: formatCategory(category),
    cause: second ? i18n.t('report:reasons.both', { first, second }) : first,
  });
  const unknownElement = ELEMENTS.find(
    (item) => getElementCategory(conditions, item) === 'Unknown',
  );
  if (!unknownElement || category === 'Unknown' || category === 'LIFR') return reason;
  const cause = i18n.t(`report:reasons.${unknownElement}.Unknown`);
  return i18n.t('report:reasons.partial', { reason, cause });
}

/** Returns the undecoded groups before the temperature, where they could state the conditions. */
export function listUndecodedConditions(groups: ReportGroup[]): ReportGroup[] {
  const conditionGroups = groups.filter(
    ({ section, periodIndex }) => section === 'body' || periodIndex !== null,
  );
  const endIndex = conditionGroups.findIndex(
    ({ kind }) => kind === 'temperature' || kind === 'altimeter',
  );
  return conditionGroups
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter(({ decodedText }) => decodedText === null);
}

/** Also names the undecoded groups, if the ceiling or the visibility is not known. */
export function explainCategory(conditions: Conditions, groups: ReportGroup[]): string {
  const reason = describeCategory(conditions);
  const texts = listUndecodedConditions(groups).map(({ text }) => text);
  const isComplete = conditions.isCeilingKnown && conditions.visibility !== null;
  if (isComplete || texts.length === 0 || conditions.category === 'LIFR') return reason;
  return i18n.t('report:reasons.undecoded', { reason, text: texts.join(' ') });
}

export function findDecidingGroup(
  groups: ReportGroup[],
  conditions: Conditions,
): ReportGroup | undefined {
  return listDecidingElements(conditions)
    .map((element) => findElementGroup(groups, conditions, element))
    .find((group) => group !== undefined);
}

/** Returns what `group` means for the flight category, or null when it has no effect on it. */
export function explainGroupEffect(
  group: ReportGroup,
  groups: ReportGroup[],
  conditions: Conditions,
): string | null {
  const element = ELEMENTS.find((item) => findElementGroup(groups, conditions, item) === group);
  if (!element) return null;
  return i18n.t(`report:notes.${element}.${getElementCategory(conditions, element)}`);
}
