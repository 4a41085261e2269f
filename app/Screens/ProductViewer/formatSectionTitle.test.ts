import { formatSectionTitle } from './formatSectionTitle';

it.each([
  ['KEY MESSAGES', 'Key points'],
  ['PREV DISCUSSION', 'Earlier discussion'],
  ['PRELIMINARY POINT TEMPS/POPS', 'Temperatures and precipitation chances'],
  ['EAX WATCHES/WARNINGS/ADVISORIES', 'Alerts when this was issued'],
  ['SHORT TERM /TODAY THROUGH FRIDAY/', 'Short term (today through Friday)'],
  ['AVIATION /18Z TAFS/', 'Flying weather (18:00 UTC airport forecasts)'],
  ['THU AND THU NIGHT', 'Thursday and Thursday night'],
  ['DAY ONE', 'Day 1'],
  ['24 hr Summary', 'Past 24 hours'],
])('formats "%s" as "%s"', (title, expectedTitle) => {
  expect(formatSectionTitle(title)).toBe(expectedTitle);
});

it.each(['SUN VALLEY', 'Sun Valley', 'FIRE WEATHER WATCH FOR NM'])(
  'keeps the wording of "%s", which has an unknown word',
  (title) => {
    expect(formatSectionTitle(title)).toBe(title);
  },
);

it('allows a line break only after a slash between two words', () => {
  expect(formatSectionTitle('WINDS/SEAS /TODAY/')).toBe('WINDS/\u200bSEAS /TODAY/');
});
