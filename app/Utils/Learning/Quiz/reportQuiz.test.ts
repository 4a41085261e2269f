import { splitPrompt } from './questionFormat';
import { buildReportQuiz } from './reportQuiz';

const GROUPS = [
  ['KDSM', 'station', 'Station KDSM'],
  ['091654Z', 'time', 'Day 9 at 16:54 UTC'],
  ['21011G19KT', 'wind', 'Wind from 210° at 11 kt, gusting to 19 kt'],
  ['SCT004', 'cloud', 'Scattered at 400 ft'],
  ['OVC012', 'cloud', 'Overcast at 1,200 ft'],
  ['04/M02', 'temperature', 'Temperature 4 °C, dew point -2 °C'],
  ['XYZ', 'unknown', null],
].map(([text, kind, decodedText]) => ({ text, kind, decodedText }));

const REPORT = {
  type: 'METAR',
  stationIcao: 'KDSM',
  raw: GROUPS.map(({ text }) => text).join(' '),
  groups: GROUPS,
  wind: { directionDeg: 210, speedKt: 11, gustKt: 19 },
  cloudLayers: [{ baseFt: 400 }, { baseFt: 1200 }],
  ceilingFt: 1200,
  isCeilingKnown: true,
  category: 'MVFR',
  tempC: 4,
  dewPointC: -2,
  altitudeFt: null,
  validationErrors: [],
};

const buildQuestions = (overrides) => buildReportQuiz({ ...REPORT, ...overrides }).questions;
const getAnswer = ({ choices, answerIndex }) => choices[answerIndex];

it('asks for the decoded values and then for the decoded groups', () => {
  expect(buildQuestions().map(getAnswer)).toEqual([
    ...['1,200 ft', 'MVFR', '210°', '11 kt', '-2 °C'],
    ...['091654Z', '21011G19KT', 'SCT004', 'OVC012', '04/M02'],
  ]);
});

it('uses the scattered layer as a ceiling distractor', () => {
  expect(buildQuestions()[0].choices).toEqual(['120 ft', '400 ft', '1,200 ft', 'No ceiling']);
});

it('shows the raw report as coded text', () => {
  expect(splitPrompt(buildQuestions()[0].prompt)).toEqual({
    text: 'What is the ceiling in this report?',
    codedText: REPORT.raw,
  });
});

it('does not ask for an unknown ceiling or category', () => {
  const questions = buildQuestions({ ceilingFt: null, isCeilingKnown: false, category: 'Unknown' });

  expect(getAnswer(questions[0])).toBe('210°');
});

it('builds no quiz from a report with a validation error', () => {
  const validationErrors = [{ code: 'dew_point_above_temperature' }];

  expect(buildReportQuiz({ ...REPORT, validationErrors })).toBeNull();
});

it('limits a long report to 10 questions', () => {
  const groups = Array.from({ length: 37 }, (_, index) => ({
    text: `R${index}`,
    kind: 'remark',
    decodedText: `Remark ${index}`,
  }));

  expect(buildQuestions({ groups })).toHaveLength(10);
});
