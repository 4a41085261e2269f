import { formatSectionTitle } from './formatSectionTitle';

it('allows a line break only after a slash between two words', () => {
  expect(formatSectionTitle('TEMPS/POPS /TODAY/')).toBe('TEMPS/\u200bPOPS /TODAY/');
});
