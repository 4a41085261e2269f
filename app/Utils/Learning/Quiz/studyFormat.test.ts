import { formatStudyStatus } from './studyFormat';

const TODAY = '2027-05-14';

it.each([
  ['2027-05-14', 'Missed today'],
  ['2027-05-13', 'Missed yesterday'],
  ['2027-05-11', 'Missed on Tuesday'],
  ['2027-05-07', 'Missed on May 7'],
])('formats a miss on %s as "%s"', (date, expectedText) => {
  expect(formatStudyStatus({ isMissed: true, reviewDate: date }, TODAY)).toBe(expectedText);
});
