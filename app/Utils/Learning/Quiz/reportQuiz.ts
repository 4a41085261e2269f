import { i18n } from '@Locales/i18n';
import type { AviationReport } from '@Types/aviation';
import type { ChoiceQuestion, QuizContent } from '@Types/quiz';

import { buildChoices } from './choices';
import { listValidationErrors } from './quizRules';
import { buildValueQuestions } from './reportValueQuestions';

const MAX_REPORT_QUESTION_COUNT = 10;
/** Their decoded text repeats the group, which would reveal the answer. */
const SELF_EVIDENT_KINDS = ['report_type', 'station', 'aircraft', 'location'];

function buildGroupQuestions({ groups, raw }: AviationReport): ChoiceQuestion[] {
  const candidates = groups.filter(
    ({ kind, text, decodedText }) =>
      decodedText !== null && text !== 'RMK' && !SELF_EVIDENT_KINDS.includes(kind),
  );
  // One group per meaning, so that exactly one choice is correct.
  const distinctGroups = [
    ...new Map(candidates.map((group) => [group.decodedText, group])).values(),
  ];
  const codes = distinctGroups.map(({ text }) => text);
  return distinctGroups.map(({ text, decodedText }, index) => ({
    prompt: `${i18n.t('quizzes:report.group.prompt', { decodedText })}\n${raw}`,
    ...buildChoices(text, [...codes.slice(index), ...codes]),
    explanation: i18n.t('quizzes:report.group.explanation', { text, decodedText }),
  }));
}

/** Returns `count` items at even intervals, so that the remarks are also covered. */
function sampleItems<Item>(items: Item[], count: number): Item[] {
  return items.filter((_, index) => (index * count) % items.length < count);
}

/** Returns null for a report with `validationErrors`, whose groups would teach invalid codes. */
export function buildReportQuiz(report: AviationReport): QuizContent | null {
  if (report.validationErrors.length > 0) return null;
  const scope = i18n.t(report.type === 'TAF' ? 'quizzes:report.tafScope' : 'quizzes:report.scope');
  const valueQuestions = buildValueQuestions(report).map(({ subject, answer, distractors }) => ({
    prompt: `${i18n.t(`quizzes:report.${subject}.prompt`, { scope })}\n${report.raw}`,
    ...buildChoices(answer, distractors),
    explanation: i18n.t(`quizzes:report.${subject}.explanation`),
  }));
  const groupQuestions = sampleItems(
    buildGroupQuestions(report),
    MAX_REPORT_QUESTION_COUNT - valueQuestions.length,
  );
  const timeText = report.groups.find(({ kind }) => kind === 'time')?.text;
  return {
    title: [report.stationIcao, report.type, timeText].filter(Boolean).join(' '),
    questions: [...valueQuestions, ...groupQuestions].filter(
      (question) => listValidationErrors(question).length === 0,
    ),
  };
}
