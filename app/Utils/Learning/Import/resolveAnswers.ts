import type { ImportProblem, QuestionContent, QuestionDraft } from '@Types/quiz';
import { NO_ANSWER, parseChoiceLabel, removeEmptyChoices } from '@Utils/Learning/Quiz/choices';
import { listValidationErrors } from '@Utils/Learning/Quiz/quizRules';
import { foldText } from '@Utils/text';

const COLUMN_NAME_PATTERN = /^choice ([a-f])$/;
const LABEL_PATTERN =
  /^(?:(?:choice|option|answer)[ _]?)?\(?([a-f1-6])(?:[.):](?: .*)?| [-–—] \D.*| \(.*)?$/;

/** The choice that an answer denotes when it is read as text, and when it is read as a label. */
interface AnswerMatch {
  textIndex?: number;
  labelIndex?: number;
}

function findTextIndex({ choices, answerText }: QuestionDraft): number | undefined {
  if (answerText === '') return undefined;
  const exactIndex = choices.indexOf(answerText);
  const index = exactIndex >= 0 ? exactIndex : choices.map(foldText).indexOf(foldText(answerText));
  return index >= 0 ? index : undefined;
}

/** The answer "3" can denote the choice "3 miles" as well as the third choice. */
function findQuantityIndex(choices: string[], label: string): number | undefined {
  const quantities = choices.map((choice) => /^\d[\d.,/]*/.exec(choice)?.[0]);
  const index = quantities.indexOf(label);
  if (index < 0) return undefined;
  return index === quantities.lastIndexOf(label) ? index : NO_ANSWER;
}

function matchAnswer(draft: QuestionDraft, acceptsNumbers: boolean): AnswerMatch {
  const answer = foldText(draft.answerText);
  const columnLetter = COLUMN_NAME_PATTERN.exec(answer)?.[1];
  const unambiguousIndex =
    draft.markedIndex ?? (columnLetter ? parseChoiceLabel(columnLetter) : null);
  if (unambiguousIndex !== null)
    return { textIndex: unambiguousIndex, labelIndex: unambiguousIndex };

  const textIndex = findTextIndex(draft);
  const label = LABEL_PATTERN.exec(answer)?.[1];
  if (!label || (/\d/.test(label) && !acceptsNumbers)) return { textIndex };
  const labelIndex = parseChoiceLabel(label);
  return {
    textIndex: textIndex ?? findQuantityIndex(draft.choices, label),
    labelIndex: draft.choices[labelIndex] ? labelIndex : undefined,
  };
}

function hasNumericAnswer(draft: QuestionDraft | undefined): boolean {
  return /^\(?\d/.test(draft?.answerText ?? '');
}

/** Returns the convention shared by all unambiguous answers, if there is one. */
function findConvention(matches: AnswerMatch[]): keyof AnswerMatch | null {
  const singleMatches = matches.filter(
    ({ textIndex, labelIndex }) => (textIndex === undefined) !== (labelIndex === undefined),
  );
  const usesText = singleMatches.some(({ textIndex }) => textIndex !== undefined);
  const usesLabels = singleMatches.some(({ labelIndex }) => labelIndex !== undefined);
  if (usesText === usesLabels) return null;
  return usesText ? 'textIndex' : 'labelIndex';
}

/** Finds the correct choice of each draft, and sets `problem` on those that are not valid. */
export function resolveAnswers<Draft extends QuestionDraft>(
  drafts: Draft[],
): (Draft & QuestionContent)[] {
  // An answer of 0 suggests numbering from 0, in which every other number would be misread.
  const acceptsNumbers = !drafts.some(
    (draft) => draft.answerText === '0' && findTextIndex(draft) === undefined,
  );
  const matches = drafts.map((draft) => matchAnswer(draft, acceptsNumbers));
  const fileConvention = findConvention(matches);
  // An answer that is a letter does not show whether a number is a label or a quantity.
  const numberConvention = findConvention(
    matches.filter(
      ({ labelIndex }, index) => labelIndex === undefined || hasNumericAnswer(drafts[index]),
    ),
  );

  return drafts.map((draft, index) => {
    const match = matches[index] ?? {};
    const { textIndex = match.labelIndex, labelIndex = match.textIndex } = match;
    const convention = hasNumericAnswer(draft) ? numberConvention : fileConvention;
    const isAmbiguous = textIndex !== labelIndex;
    const answerIndex = (isAmbiguous ? convention && match[convention] : textIndex) ?? NO_ANSWER;
    const question = { ...draft, ...removeEmptyChoices({ choices: draft.choices, answerIndex }) };

    let problem: ImportProblem | undefined =
      draft.problem ?? listValidationErrors(question)[0]?.problem;
    if (problem === 'missingAnswer' && draft.answerText !== '') {
      problem = isAmbiguous || !acceptsNumbers ? 'ambiguousAnswer' : 'unknownAnswer';
    }
    return { ...question, problem };
  });
}
