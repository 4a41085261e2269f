import { i18n } from '@Locales/i18n';
import type { AviationReport } from '@Types/aviation';

const CATEGORIES = ['VFR', 'MVFR', 'IFR', 'LIFR'] as const;

/** The distractors are the results of common decoding errors. */
export interface ValueQuestion {
  subject: 'ceiling' | 'category' | 'windDirection' | 'windSpeed' | 'dewPoint' | 'altitude';
  answer: string;
  distractors: string[];
}

function formatValue(value: number, unit: 'ft' | 'kt' | 'deg' | 'celsius'): string {
  // Adding 0 turns the -0 of "M00" into 0.
  return i18n.t(`quizzes:report.units.${unit}`, { value: Math.round(value) + 0 });
}

function buildCeilingQuestion({
  isCeilingKnown,
  ceilingFt,
  cloudLayers,
}: AviationReport): ValueQuestion | null {
  if (!isCeilingKnown) return null;
  const formatCeiling = (heightFt: number | null): string =>
    heightFt === null ? i18n.t('quizzes:report.noCeiling') : formatValue(heightFt, 'ft');
  const basesFt = cloudLayers.flatMap(({ baseFt }) => baseFt ?? []);
  const referenceFt = ceilingFt || basesFt[0] || 1000;
  return {
    subject: 'ceiling',
    answer: formatCeiling(ceilingFt),
    distractors: [...basesFt, null, referenceFt / 10, referenceFt * 10, referenceFt].map(
      formatCeiling,
    ),
  };
}

function buildCategoryQuestion({ category }: AviationReport): ValueQuestion | null {
  if (!CATEGORIES.some((knownCategory) => knownCategory === category)) return null;
  return { subject: 'category', answer: category, distractors: [...CATEGORIES] };
}

function buildWindDirectionQuestion({ wind }: AviationReport): ValueQuestion | null {
  const directionDeg = wind?.directionDeg;
  if (!directionDeg) return null;
  const formatDirection = (offsetDeg: number): string =>
    formatValue((directionDeg + offsetDeg) % 360 || 360, 'deg');
  return {
    subject: 'windDirection',
    answer: formatDirection(0),
    distractors: [180, 90, 270].map(formatDirection),
  };
}

function buildWindSpeedQuestion({ wind }: AviationReport): ValueQuestion | null {
  // A fractional speed was converted from meters per second and does not appear in the report.
  if (!wind?.speedKt || !Number.isInteger(wind.speedKt)) return null;
  const { speedKt, gustKt, directionDeg } = wind;
  const distractorSpeedsKt = [
    gustKt ?? 0,
    (directionDeg ?? 0) / 10,
    speedKt * 2,
    speedKt + 5,
    speedKt + 20,
  ];
  return {
    subject: 'windSpeed',
    answer: formatValue(speedKt, 'kt'),
    distractors: distractorSpeedsKt.filter(Boolean).map((value) => formatValue(value, 'kt')),
  };
}

function buildDewPointQuestion({ tempC, dewPointC }: AviationReport): ValueQuestion | null {
  if (tempC === null || dewPointC === null) return null;
  const distractorValuesC = [tempC, -dewPointC, tempC - dewPointC, dewPointC + 10, dewPointC - 10];
  return {
    subject: 'dewPoint',
    answer: formatValue(dewPointC, 'celsius'),
    distractors: distractorValuesC.map((value) => formatValue(value, 'celsius')),
  };
}

function buildAltitudeQuestion({ altitudeFt }: AviationReport): ValueQuestion | null {
  if (!altitudeFt) return null;
  return {
    subject: 'altitude',
    answer: formatValue(altitudeFt, 'ft'),
    distractors: [0.01, 0.1, 10].map((factor) => formatValue(altitudeFt * factor, 'ft')),
  };
}

export function buildValueQuestions(report: AviationReport): ValueQuestion[] {
  const builders = [
    buildCeilingQuestion,
    buildCategoryQuestion,
    buildWindDirectionQuestion,
    buildWindSpeedQuestion,
    buildDewPointQuestion,
    buildAltitudeQuestion,
  ];
  return builders.flatMap((buildQuestion) => buildQuestion(report) ?? []);
}
